import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createParticipant } from '../records/index.js';
import { getSlotInterval } from '../schedule/index.js';
import { setAllDay } from './eventTimes.js';
import {
  assignSlots,
  createSlotSchema,
  createSlotSeriesSchema,
  rebaseSlots,
  toSlotInputs,
} from './slots.js';

process.env.TZ = 'Europe/Rome';

const PERSON_IDS = ['amara', 'mei', 'noor'];
// Clocks go forward on this date.
const CASTING = {
  start: Date.parse('2027-03-28T10:00'),
  end: Date.parse('2027-03-28T11:00'),
  allDay: false,
  timeZone: null,
  participants: Object.fromEntries(PERSON_IDS.map((id) => [id, createParticipant('talent')])),
};
const ALL_DAY_CASTING = { ...CASTING, ...setAllDay(CASTING, true) };

const getMessages = (schema, inputs) =>
  schema.safeParse(inputs).error?.issues.map(({ message }) => message) ?? [];

test('assigned slots are adjacent, of the requested length and inside the event', () => {
  const property = fc.property(
    fc.nat(90),
    fc.integer({ min: 1, max: 90 }),
    (offsetMin, durationMin) => {
      const event = { ...CASTING, ...assignSlots(CASTING, PERSON_IDS, { offsetMin, durationMin }) };
      let start = CASTING.start + offsetMin * 60_000;
      for (const personId of PERSON_IDS) {
        const end = start + durationMin * 60_000;
        assert.deepEqual(getSlotInterval(event, personId), { start, end, allDay: false });
        start = end;
      }
      assert.equal(event.end, Math.max(start, CASTING.end));
    },
  );
  fc.assert(property, { seed: 1 });
});

test('assigning slots leaves other participants unchanged', () => {
  const { participants } = assignSlots(CASTING, ['mei'], { offsetMin: 0, durationMin: 10 });
  assert.equal(participants.amara, CASTING.participants.amara);
});

test('a slot keeps its clock time when the event becomes all-day', () => {
  const event = {
    ...CASTING,
    ...assignSlots(CASTING, ['mei'], { offsetMin: 15, durationMin: 15 }),
  };
  const times = setAllDay(event, true);
  const allDayEvent = { ...event, ...times, participants: rebaseSlots(event, times) };
  assert.equal(getSlotInterval(allDayEvent, 'mei').start, Date.parse('2027-03-28T10:15'));
});

test('the first slot of an all-day event defaults to 09:00', () => {
  assert.equal(toSlotInputs(ALL_DAY_CASTING, { durationMin: 15 }).offsetMin, 9 * 60);
});

for (const [offsetMin, durationMin, expected] of [
  [30, '30', []],
  [30, '31', ['This runs past the end of the event']],
  [-1, '10', ['Choose a time after the event starts']],
  [null, '10', ['Choose a time']],
]) {
  test(`a slot of ${durationMin} minutes at offset ${offsetMin} gives ${expected[0] ?? 'no error'}`, () => {
    assert.deepEqual(getMessages(createSlotSchema(CASTING), { offsetMin, durationMin }), expected);
  });
}

test('a series of slots cannot extend an event past 14 days', () => {
  const inputs = { offsetMin: 0, durationMin: '5 days' };
  assert.deepEqual(getMessages(createSlotSeriesSchema(CASTING, 3), inputs), [
    'An event can last at most 14 days',
  ]);
});

test('a series of slots cannot leave an all-day event', () => {
  const inputs = { offsetMin: 23 * 60, durationMin: '30' };
  assert.deepEqual(getMessages(createSlotSeriesSchema(ALL_DAY_CASTING, 3), inputs), [
    'These run past the last day of the event',
  ]);
});
