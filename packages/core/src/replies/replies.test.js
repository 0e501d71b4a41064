import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createParticipant, HOUR_MS, withDefaults } from '../records/index.js';
import { buildReplyValues, getReplyStatus, isAwaitingReply } from './index.js';

const event = withDefaults('events', {
  id: 'e1',
  title: 'Lookbook',
  start: HOUR_MS,
  end: 3 * HOUR_MS,
  location: 'Loft 2',
  participants: { amara: createParticipant('talent'), halden: createParticipant('client') },
});
const reply = buildReplyValues(event, 'amara', 'accepted');
const withEntry = (overrides) => ({
  participants: { amara: createParticipant('talent', overrides) },
});

for (const [description, changes, expectedStatus] of [
  ['a new title', { title: 'Runway' }, 'accepted'],
  ['a new start', { start: 0 }, 'time_changed'],
  ['a new end', { end: 4 * HOUR_MS }, 'time_changed'],
  ['a new call time', withEntry({ slot: { offsetMin: 30, durationMin: 15 } }), 'time_changed'],
  ['a new location', { location: 'Pier Studios' }, 'location_changed'],
]) {
  test(`${description} gives the reply status ${expectedStatus}`, () => {
    assert.equal(getReplyStatus({ ...event, ...changes }, 'amara', reply), expectedStatus);
  });
}

test('a reply is awaited from a talent and not from a client', () => {
  assert.equal(isAwaitingReply(event, 'amara', undefined, 0), true);
  assert.equal(isAwaitingReply(event, 'halden', undefined, 0), false);
});

for (const [description, changes, now] of [
  ['a cancelled event', { status: 'cancelled' }, 0],
  ['a released talent', withEntry({ booking: 'released' }), 0],
  ['an event that has ended', {}, event.end],
]) {
  test(`no reply is awaited for ${description}`, () => {
    assert.equal(isAwaitingReply({ ...event, ...changes }, 'amara', undefined, now), false);
  });
}
