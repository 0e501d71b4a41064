import { randomUUID } from 'node:crypto';
import { createPatch } from '@callboard/core/operations';
import { getReplyId, HOUR_MS, withDefaults } from '@callboard/core/records';
import { callAs } from './backend.js';

export const START = Date.UTC(2030, 5, 10, 9);
export const INTERVAL = { start: START, end: START + HOUR_MS };

const REQUIRED_VALUES = {
  events: { title: 'Lookbook', typeId: 'shoot', ...INTERVAL },
  people: { fullName: 'Mei Tanaka' },
  eventTypes: { name: 'Editorial' },
  templates: { name: 'Half day', typeId: 'shoot' },
  fieldDefs: { target: 'event', name: 'Rate', type: 'number' },
  bookOuts: INTERVAL,
  replies: { answer: 'accepted', location: '', ...INTERVAL },
};

/** Complete values, apart from the ids by which a book-out or reply names its parent. */
export function buildValues(collection, values) {
  return withDefaults(collection, { ...REQUIRED_VALUES[collection], ...values });
}

export function buildCreate(collection, values, recordId) {
  const defaultId =
    collection === 'replies' ? getReplyId(values.eventId, values.personId) : randomUUID();
  return {
    id: randomUUID(),
    kind: 'create',
    collection,
    recordId: recordId ?? defaultId,
    values: buildValues(collection, values),
  };
}

export function buildUpdate(collection, record, changes) {
  const patch = createPatch(collection, record, changes);
  return { id: randomUUID(), kind: 'update', collection, recordId: record.id, patch };
}

export function buildDelete(collection, recordId) {
  return { id: randomUUID(), kind: 'delete', collection, recordId };
}

export function buildRestore(collection, recordId) {
  return { id: randomUUID(), kind: 'restore', collection, recordId };
}

/** Calls applyOperations and returns 'applied' or the refusal's reason for each operation. */
export async function applyAs(user, ...operations) {
  const { results } = await callAs(user, 'applyOperations', { operations });
  return results.map(({ status, reason }) => reason ?? status);
}
