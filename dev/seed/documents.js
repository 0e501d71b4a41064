import { encodeRecord } from '@callboard/core/records';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

export function encodeDocument(record) {
  return encodeRecord(record, Timestamp.fromMillis);
}

/** Writes `values` as the server would, with a new revision and update time. */
export async function updateDocument(documentRef, values) {
  await documentRef.update({
    updatedAt: FieldValue.serverTimestamp(),
    revision: FieldValue.increment(1),
    ...encodeDocument(values),
  });
}
