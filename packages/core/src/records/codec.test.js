import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildEventCopy } from '../sharing/index.js';
import {
  createParticipant,
  decodeRecord,
  encodeRecord,
  PERSON_KINDS,
  withDefaults,
} from './index.js';

const toTimestamp = (epochMs) => ({ toMillis: () => epochMs + 0.25 });

test('times survive encoding and decoding as whole milliseconds', () => {
  const record = { title: 'Lookbook', start: 0, end: 3_600_000, deletedAt: null, revision: 2 };
  assert.deepEqual(decodeRecord(encodeRecord(record, toTimestamp)), record);
});

test('decodeRecord drops malformed entries and keeps the others', () => {
  const amara = createParticipant('talent');
  const data = {
    participants: { amara, empty: null, partial: { label: 'Lead' } },
    participantIds: ['amara', 'empty', 'partial'],
    custom: { rate: 250, nested: {} },
    tags: ['Women', 7],
  };
  assert.deepEqual(decodeRecord(data), {
    participants: { amara },
    participantIds: ['amara'],
    custom: { rate: 250 },
    tags: ['Women'],
  });
});

const eventCopyArbitrary = fc
  .array(
    fc.record({
      fullName: fc.string({ unit: 'grapheme' }),
      role: fc.constantFrom(...PERSON_KINDS),
      label: fc.string(),
      booking: fc.constantFrom('confirmed', 'option'),
    }),
    { minLength: 1 },
  )
  .map((entries) => {
    const people = new Map();
    const participants = {};
    entries.forEach(({ fullName, role, ...entry }, index) => {
      people.set(`person${index}`, { fullName, accountState: 'active' });
      participants[`person${index}`] = createParticipant(role, entry);
    });
    const participantIds = [...people.keys()];
    const event = withDefaults('events', { participants, participantIds });
    return buildEventCopy({ event, personId: participantIds.at(-1), people, fieldDefs: new Map() });
  });

test('a shared event copy decodes to what was encoded', () => {
  const property = fc.property(eventCopyArbitrary, (copy) => {
    assert.deepEqual(decodeRecord(encodeRecord(copy, toTimestamp)), copy);
  });
  fc.assert(property, { seed: 200 });
});

test("a stored event copy has only its reader's entry as a map", () => {
  const property = fc.property(eventCopyArbitrary, (copy) => {
    assert.deepEqual(Object.keys(encodeRecord(copy, toTimestamp).participants), [copy.personId]);
  });
  fc.assert(property, { seed: 200 });
});

test('an event copy that was stored without packing decodes whole', () => {
  const property = fc.property(eventCopyArbitrary, (copy) => {
    assert.deepEqual(decodeRecord(copy), copy);
  });
  fc.assert(property, { seed: 200 });
});
