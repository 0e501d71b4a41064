import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createParticipant, withDefaults } from '../records/index.js';
import { createTimeFormat } from '../time/index.js';
import {
  getDefaultMessage,
  getNoticeFingerprint,
  hasChangedSinceNotice,
  summarizeDelivery,
} from './index.js';

process.env.TZ = 'Europe/Rome';
const { formatInterval } = createTimeFormat({ uses24HourClock: true });
const personIds = ['amara', 'mei'];
const event = withDefaults('events', {
  title: 'Lookbook',
  start: Date.parse('2020-01-14T14:00Z'),
  end: Date.parse('2020-01-14T16:00Z'),
  participants: { amara: createParticipant('talent'), mei: createParticipant('talent') },
});
const log = { recipientIds: personIds, fingerprint: getNoticeFingerprint(event) };
const movedEvent = { ...event, location: 'Loft 2' };

test('the default message names the title and the date', () => {
  assert.equal(
    getDefaultMessage(event, formatInterval),
    'Lookbook updated: Tue 14 Jan 2020, 15:00–17:00',
  );
});

test('the default message of a cancelled event says so', () => {
  assert.match(
    getDefaultMessage({ ...event, status: 'cancelled' }, formatInterval),
    /\(cancelled\)$/,
  );
});

test('the default message of a job abroad gives the local time', () => {
  const message = getDefaultMessage({ ...event, timeZone: 'America/New_York' }, formatInterval);
  assert.equal(message, 'Lookbook updated: Tue 14 Jan 2020, 09:00–11:00 New York time');
});

test('a new location is a change since the notice', () => {
  assert.equal(hasChangedSinceNotice(movedEvent, personIds, [log]), true);
});

test('new agency-only notes are not a change since the notice', () => {
  assert.equal(
    hasChangedSinceNotice({ ...event, agencyNotes: 'Rate agreed' }, personIds, [log]),
    false,
  );
});

test('a reminder to one participant does not count as notice to the others', () => {
  const reminder = { recipientIds: ['mei'], fingerprint: getNoticeFingerprint(movedEvent) };
  assert.equal(hasChangedSinceNotice(movedEvent, personIds, [reminder, log]), true);
});

test('the delivery summary counts failures', () => {
  const recipients = ['sent', 'no_account', 'failed'].map((delivered) => ({ delivered }));
  assert.equal(summarizeDelivery(recipients), 'Sent to 1 of 3, 1 failed');
});
