import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createParticipant, HOUR_MS, withDefaults } from '../records/index.js';
import { createScheduleIndex } from '../schedule/index.js';
import { groupRivalOptions } from './rivalOptions.js';

function createEvent(id, startHour, bookings) {
  const entries = Object.entries(bookings).map(([personId, booking]) => [
    personId,
    createParticipant('talent', { booking }),
  ]);
  const start = startHour * HOUR_MS;
  return withDefaults('events', {
    id,
    start,
    end: start + 2 * HOUR_MS,
    participants: Object.fromEntries(entries),
  });
}

const confirmedEvent = createEvent('resort', 10, { noor: 'confirmed', mei: 'confirmed' });
const events = [
  confirmedEvent,
  createEvent('overlapping', 11, { noor: 'option', mei: 'option', zoe: 'option' }),
  createEvent('adjacent', 12, { noor: 'option' }),
  createEvent('booked', 10, { noor: 'confirmed' }),
];
const index = createScheduleIndex({
  getVersion: () => 0,
  getRecord: () => undefined,
  getRecords: (collection) =>
    collection === 'events' ? new Map(events.map((event) => [event.id, event])) : new Map(),
});

test('rivals are the overlapping options of the confirmed people, grouped by event', () => {
  assert.deepEqual(groupRivalOptions(index, confirmedEvent, ['noor', 'mei', 'zoe']), [
    { event: events[1], personIds: ['noor', 'mei'] },
  ]);
});

test('a cancelled event has no rivals', () => {
  assert.deepEqual(
    groupRivalOptions(index, { ...confirmedEvent, status: 'cancelled' }, ['noor']),
    [],
  );
});
