import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  buildBookOut,
  buildEvent,
  createSchedule,
  parseInterval,
  TEST_DAY,
} from '../../../../test/schedule/fixtures.js';
import {
  createReferenceModel,
  createTimedIntervalArbitrary,
  createWritesArbitrary,
  WEEKS,
} from '../../../../test/schedule/referenceModel.js';
import { createAllDayInterval, getDaysInterval, hasOverlap } from '../time/index.js';
import { getEventConflicts, getParticipantInterval, getPersonConflicts } from './index.js';

process.env.TZ = 'Europe/Rome';

const MORNING = parseInterval('10:00', '12:00');

const getConflictIds = (index, event) =>
  getEventConflicts(index, event).map(({ other }) => other.id);

function getSlotTimes(interval, slot) {
  const { start, end } = getParticipantInterval(
    buildEvent('casting', interval, { people: { amara: { slot } } }),
    'amara',
  );
  return { start, end };
}

test('back-to-back events do not conflict', () => {
  const events = [
    buildEvent('first', MORNING),
    buildEvent('second', parseInterval('12:00', '13:00')),
  ];
  const { index } = createSchedule({ events });
  assert.deepEqual(
    events.map((event) => getConflictIds(index, event)),
    [[], []],
  );
});

test('two short events inside a long one conflict only with the long one', () => {
  const events = [
    buildEvent('long', parseInterval('09:00', '18:00')),
    buildEvent('early', parseInterval('10:00', '11:00')),
    buildEvent('late', parseInterval('15:00', '16:00')),
  ];
  const { index } = createSchedule({ events });
  assert.deepEqual(
    events.map((event) => getConflictIds(index, event)),
    [['early', 'late'], ['long'], ['long']],
  );
});

test('a person’s badge lists only the bookings that conflict', () => {
  const { index } = createSchedule({
    events: [buildEvent('shoot', MORNING), buildEvent('dinner', parseInterval('19:00', '21:00'))],
    bookOuts: [
      buildBookOut('dentist', parseInterval('11:00', '14:00')),
      buildBookOut('exam', parseInterval('13:00', '15:00')),
    ],
  });
  const { severity, bookings } = getPersonConflicts(index, 'amara', getDaysInterval(TEST_DAY));
  assert.deepEqual([severity, bookings.map(({ id }) => id)], ['error', ['shoot', 'dentist']]);
});

test('a person’s badge lists each conflicting booking exactly once', () => {
  const { timeZone, firstDay } = WEEKS.find((week) => week.timeZone === process.env.TZ);
  const formatBooking = ({ id, record, state }) => `${state} ${id ?? record.id}`;
  const isConflict = (first, second) =>
    first !== second &&
    hasOverlap(first, second) &&
    [first, second].some(({ state }) => state !== 'unavailable');
  const property = fc.property(
    createWritesArbitrary(firstDay),
    createTimedIntervalArbitrary(firstDay),
    (writes, interval) => {
      const { index, store } = createSchedule({});
      for (const write of writes) store.setRecord(...write);
      const candidates = createReferenceModel(store, timeZone).activeBookings.filter(
        (booking) => booking.personId === 'amara' && hasOverlap(booking, interval),
      );
      const expected = candidates.filter((booking) =>
        candidates.some((other) => isConflict(booking, other)),
      );
      const { bookings } = getPersonConflicts(index, 'amara', interval);
      assert.deepEqual(bookings.map(formatBooking).sort(), expected.map(formatBooking).sort());
    },
  );
  fc.assert(property, { seed: 5, numRuns: 300 });
});

test('a draft without an id conflicts with saved events', () => {
  const { index } = createSchedule({ events: [buildEvent('saved', MORNING)] });
  assert.deepEqual(getConflictIds(index, buildEvent(undefined, MORNING)), ['saved']);
});

test('an edited draft does not conflict with its saved version', () => {
  const { index } = createSchedule({ events: [buildEvent('saved', MORNING)] });
  assert.deepEqual(getConflictIds(index, buildEvent('saved', parseInterval('11:00', '13:00'))), []);
});

test('a draft with missing or reversed times has no conflicts', () => {
  const { index } = createSchedule({ events: [buildEvent('saved', MORNING)] });
  const intervals = [
    parseInterval('11:30', '10:30'),
    { ...MORNING, start: null },
    { ...MORNING, end: NaN },
  ];
  for (const interval of intervals)
    assert.deepEqual(getConflictIds(index, buildEvent('draft', interval)), []);
});

test('a book-out of many years conflicts with an event inside it', () => {
  const { index } = createSchedule({
    bookOuts: [buildBookOut('leave', createAllDayInterval('2020-01-01', '2199-01-01'))],
  });
  assert.deepEqual(getConflictIds(index, buildEvent('draft', MORNING)), ['leave']);
});

test('a slot is clamped to the end of a shortened event', () => {
  assert.deepEqual(
    getSlotTimes(MORNING, { offsetMin: 90, durationMin: 60 }),
    parseInterval('11:30', '12:00'),
  );
});

test('a participant whose slot is past the end is booked for the whole event', () => {
  assert.deepEqual(getSlotTimes(MORNING, { offsetMin: 120, durationMin: 15 }), MORNING);
});

test('a slot in an all-day event keeps its wall-clock time on a DST transition day', () => {
  assert.deepEqual(
    getSlotTimes(createAllDayInterval('2027-03-28'), { offsetMin: 600, durationMin: 30 }),
    parseInterval('2027-03-28T10:00', '2027-03-28T10:30'),
  );
});
