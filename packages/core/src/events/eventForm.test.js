import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyPatch, createPatch } from '../operations/index.js';
import { createParticipant, DAY_MS, HOUR_MS, LIMITS, withDefaults } from '../records/index.js';
import { createEventFormSchema, getDuplicateValues, toEventFormValues } from './eventForm.js';

const START = Date.UTC(2027, 5, 10, 8);
const EVENT = withDefaults('events', {
  title: 'Lookbook ',
  typeId: 'shoot',
  start: START,
  end: START + 2 * HOUR_MS,
  timeZone: 'Mars/Olympus',
  importUid: 'uid@example.com',
  attachments: { moodboard: { id: 'moodboard' } },
  custom: { rate: 250, deletedField: 'kept' },
  participants: {
    amara: createParticipant('talent', { slot: { offsetMin: 30, durationMin: 30 } }),
    mei: createParticipant('talent', { booking: 'option', optionOrder: 1 }),
    released: createParticipant('talent', { booking: 'released' }),
    deleted: createParticipant('talent', { slot: { offsetMin: 90, durationMin: 30 } }),
  },
});
const CONTEXT = {
  fieldDefs: [{ id: 'rate', name: 'Rate', type: 'number' }],
  isPersonDeleted: (personId) => personId === 'deleted',
};
const initialValues = toEventFormValues(EVENT);
const schema = createEventFormSchema({ initialValues, ...CONTEXT });

function getErrors(changes) {
  const issues = schema.safeParse({ ...initialValues, ...changes }).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

const getPatch = (changes) =>
  createPatch('events', initialValues, schema.parse({ ...initialValues, ...changes }));

test('saving an untouched form sends nothing', () => {
  assert.deepEqual(getPatch({}), []);
});

test('a concurrent change to any other field survives the save', () => {
  const fields = fc.shuffledSubarray(['title', 'location', 'notes', 'agencyNotes', 'typeId'], {
    minLength: 2,
  });
  const property = fc.property(fields, ([editedField, concurrentField]) => {
    const current = { ...EVENT, [concurrentField]: 'theirs' };
    const merged = applyPatch(current, getPatch({ [editedField]: 'mine' }));
    assert.deepEqual(merged, { ...current, [editedField]: 'mine' });
  });
  fc.assert(property, { seed: 1 });
});

test('an edited title is trimmed', () => {
  assert.deepEqual(getPatch({ title: ' Resort ' }), [
    { action: 'set', path: ['title'], value: 'Resort' },
  ]);
});

test('all errors are reported at once', () => {
  assert.deepEqual(getErrors({ title: ' ', typeId: '', end: START, custom: { rate: 'abc' } }), {
    title: 'Title is required',
    typeId: 'Choose an event type',
    end: 'End must be after the start',
    'custom.rate': 'Rate must be a number',
  });
});

test('an event lasts at most 336 hours', () => {
  assert.deepEqual(getErrors({ end: START + 14 * DAY_MS }), {});
  assert.deepEqual(getErrors({ end: START + 14 * DAY_MS + 1 }), {
    end: 'An event can last at most 14 days',
  });
});

test('an empty start is reported on the start only', () => {
  assert.deepEqual(getErrors({ start: null }), { start: 'Choose a date and time' });
});

test('shortening the event past a call time is refused', () => {
  assert.deepEqual(getErrors({ end: START + HOUR_MS / 2 }), {
    participants: "1 call time is outside the event's hours",
  });
});

test("a deleted person's call time does not block the save", () => {
  assert.deepEqual(getErrors({ end: START + HOUR_MS }), {});
});

test('more participants than the limit are refused', () => {
  const entries = Array.from({ length: LIMITS.participantCount + 1 }, (_, index) => [
    `person${index}`,
    createParticipant('talent'),
  ]);
  assert.deepEqual(getErrors({ participants: Object.fromEntries(entries) }), {
    participants: 'At most 500 people are allowed',
  });
});

test('a duplicate leaves out released and deleted people', () => {
  assert.deepEqual(Object.keys(getDuplicateValues(EVENT, CONTEXT).participants), ['mei', 'amara']);
});

test('a duplicate does not inherit the rank of an option', () => {
  assert.equal(getDuplicateValues(EVENT, CONTEXT).participants.mei.optionOrder, null);
});

test('a duplicate of a cancelled event is confirmed', () => {
  assert.equal(getDuplicateValues({ ...EVENT, status: 'cancelled' }, CONTEXT).status, 'confirmed');
});

test('a duplicate has no attachments, calendar UID or hidden values', () => {
  const { attachments, importUid, custom } = withDefaults(
    'events',
    getDuplicateValues(EVENT, CONTEXT),
  );
  assert.deepEqual([attachments, importUid, custom], [{}, null, { rate: 250 }]);
});
