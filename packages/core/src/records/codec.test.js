import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createParticipant, decodeRecord, encodeRecord } from './index.js';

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
