import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createParticipant, withDefaults } from '../records/index.js';
import { buildCallSheet, renderCallSheet } from './index.js';

const PEOPLE = {
  amara: { kind: 'talent', fullName: 'Amara', phone: 'PRIVATE phone', notes: 'PRIVATE notes' },
  mei: { kind: 'talent', fullName: 'Mei' },
  booker: { kind: 'staff', fullName: 'Booker', phone: '555 0100' },
  optioned: { kind: 'talent', fullName: 'PRIVATE option' },
  released: { kind: 'talent', fullName: 'PRIVATE released' },
  deleted: { kind: 'talent', fullName: 'PRIVATE deleted', deleted: true },
};
const FIELD_DEFS = [
  { id: 'usage', name: 'Usage', visibleToTalent: true },
  { id: 'rate', name: 'PRIVATE field', visibleToTalent: false },
  { id: 'old', name: 'PRIVATE deleted field', visibleToTalent: true, deleted: true },
].map((fieldDef) => ({ target: 'event', type: 'text', order: 0, ...fieldDef }));
const EVENT = withDefaults('events', {
  title: 'Lookbook',
  start: Date.parse('2027-06-10T08:00Z'),
  end: Date.parse('2027-06-10T11:00Z'),
  agencyNotes: 'PRIVATE agency notes',
  custom: { usage: 'Web', rate: 'PRIVATE rate', old: 'PRIVATE value' },
  participants: {
    amara: createParticipant('talent', { slot: { offsetMin: 60, durationMin: 30 } }),
    mei: createParticipant('talent'),
    booker: createParticipant('staff'),
    optioned: createParticipant('talent', { booking: 'option' }),
    released: createParticipant('talent', { booking: 'released' }),
    deleted: createParticipant('talent'),
    hidden: createParticipant('talent', { label: 'PRIVATE label' }),
  },
});

function buildSheet(eventValues, getPerson = (personId) => PEOPLE[personId]) {
  return buildCallSheet({
    event: { ...EVENT, ...eventValues },
    fieldDefs: FIELD_DEFS,
    getPerson,
    deviceTimeZone: 'Europe/Rome',
    uses24HourClock: true,
  });
}

test('carries no agency notes, hidden fields, unconfirmed people or talent contact details', () => {
  assert.doesNotMatch(
    renderCallSheet({ agencyName: 'North', sheet: buildSheet() }).html,
    /PRIVATE/,
  );
});

test('carries the fields that are visible to talents', () => {
  assert.deepEqual(buildSheet().details, [{ label: 'Usage', text: 'Web' }]);
});

test("gives the staff's phone numbers", () => {
  assert.equal(buildSheet().groups.at(-1).rows[0].phone, '555 0100');
});

test('orders people by call time', () => {
  const calls = buildSheet().groups[0].rows.map(({ name, callTime }) => `${name} ${callTime}`);
  assert.deepEqual(calls, ['Mei 10:00–13:00', 'Amara 11:00–11:30']);
});

test('prints a job abroad in its own zone', () => {
  const { date, time, zoneName } = buildSheet({
    timeZone: 'Pacific/Honolulu',
    end: Date.parse('2027-06-10T10:00Z'),
  });
  assert.deepEqual(
    [date, time, zoneName],
    ['Wednesday 9 June 2027', '22:00–00:00', 'Honolulu time'],
  );
});

test('an all-day event keeps its date in any zone', () => {
  const interval = { allDay: true, start: Date.parse('2027-06-10'), end: Date.parse('2027-06-11') };
  const { date, time } = buildSheet({ ...interval, timeZone: 'America/Los_Angeles' });
  assert.deepEqual([date, time], ['Thursday 10 June 2027', 'All day']);
});

test("markup in users' text stays text", () => {
  const text = '</title><em>';
  const participants = { booker: createParticipant('staff', { label: text }) };
  const eventValues = {
    title: text,
    location: text,
    notes: text,
    custom: { usage: text },
    participants,
  };
  const sheet = buildSheet(eventValues, () => ({ kind: 'staff', fullName: text, phone: text }));
  assert.doesNotMatch(renderCallSheet({ agencyName: text, sheet }).html, /<em>/);
});
