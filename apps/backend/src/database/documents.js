import { decodeRecord, encodeRecord, idSchema } from '@callboard/core/records';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { getRecordRef } from './references.js';

export function runTransaction(callback) {
  return getFirestore().runTransaction(callback);
}

export function encodeDocument(record) {
  return encodeRecord(record, Timestamp.fromMillis);
}

export function decodeSnapshot(snapshot) {
  return snapshot.exists ? decodeRecord(snapshot.data()) : undefined;
}

/** Reads `refs` in one round trip. A missing document is `undefined`. */
export async function readDocuments(refs, transaction) {
  if (refs.length === 0) return [];
  const snapshots = await (transaction ?? getFirestore()).getAll(...refs);
  return snapshots.map(decodeSnapshot);
}

export async function readDocument(ref, transaction) {
  const [document] = await readDocuments([ref], transaction);
  return document;
}

/** Returns a Map by id of those `recordIds` that exist. */
export async function readRecordsById(agencyId, collection, recordIds, transaction) {
  const refs = [...new Set(recordIds)]
    // Rules cannot check the keys of a map, so a stored key may not be a valid document id.
    .filter(isValidId)
    .map((recordId) => getRecordRef(agencyId, collection, recordId));
  const records = await readDocuments(refs, transaction);
  return new Map(records.filter(Boolean).map((record) => [record.id, record]));
}

export async function readQuery(query, transaction) {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map(decodeSnapshot);
}

/** Adds the metadata by which devices detect a change to a record. */
export function stampChanges(changes) {
  return {
    ...encodeDocument(changes),
    updatedAt: FieldValue.serverTimestamp(),
    revision: FieldValue.increment(1),
  };
}

export function isValidId(id) {
  return idSchema.safeParse(id).success;
}
