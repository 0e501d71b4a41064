import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyOperation } from './index.js';

function applyCreate(record, collection, values) {
  const operation = { id: 'op', kind: 'create', collection, recordId: 'record', values };
  return applyOperation(record, operation, { agencyId: 'north', userId: 'amara', now: 1 });
}

test('a second create of a reply replaces the answer', () => {
  const first = applyCreate(undefined, 'replies', { answer: 'accepted' });
  const { answer, revision } = applyCreate(first, 'replies', { answer: 'declined' });
  assert.deepEqual({ answer, revision }, { answer: 'declined', revision: 2 });
});

test('a second create of a person has no effect', () => {
  const first = applyCreate(undefined, 'people', { fullName: 'Amara Okafor' });
  assert.equal(applyCreate(first, 'people', { fullName: 'Mei Kuroda' }), first);
});
