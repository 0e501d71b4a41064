import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createParticipant, HOUR_MS } from '../records/index.js';
import { createParticipantFormSchema, toParticipantFormValues } from './participantForm.js';

const EVENT = { start: 10 * HOUR_MS, end: 12 * HOUR_MS, allDay: false, timeZone: null };
const ENTRY = createParticipant('talent', {
  booking: 'option',
  optionOrder: 2,
  slot: { offsetMin: 15, durationMin: 90 },
});

const submitForm = (inputs, event) =>
  createParticipantFormSchema(ENTRY, event).parse({
    ...toParticipantFormValues(ENTRY, event),
    ...inputs,
  });

test('editing the label keeps the rank and the call time', () => {
  assert.deepEqual(submitForm({ label: ' Lead ' }, EVENT), { ...ENTRY, label: 'Lead' });
});

test('the call time is kept while the event has no valid times', () => {
  assert.deepEqual(submitForm({}, null), ENTRY);
});

test('turning the call time off ignores its invalid inputs', () => {
  const inputs = { hasSlot: false, slot: { offsetMin: -5, durationMin: 'abc' } };
  assert.equal(submitForm(inputs, EVENT).slot, null);
});

test('a call time on another day starts over at the start of the event', () => {
  const entry = { ...ENTRY, slot: { offsetMin: 24 * 60, durationMin: 20 } };
  assert.deepEqual(toParticipantFormValues(entry, EVENT).slot, {
    offsetMin: 0,
    durationMin: '20 min',
  });
});
