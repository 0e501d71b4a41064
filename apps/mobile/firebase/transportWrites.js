import { buildDirectWrite } from '@callboard/core/operations';
import {
  arrayRemove,
  arrayUnion,
  deleteField,
  doc,
  increment,
  runTransaction,
  serverTimestamp,
  Timestamp,
} from 'firebase/firestore';

export const FIELD_VALUES = {
  arrayRemove,
  arrayUnion,
  deleteField,
  increment,
  serverTimestamp,
  toTimestamp: (time) => Timestamp.fromMillis(time),
};

/**
 * Commits `operation` together with its receipt, and returns the record's new revision.
 * Unlike a batch, a transaction fails while offline and never shows in a listener before it commits.
 */
export function writeDirectly(agencyRef, identity, operation) {
  const { id, collection, recordId } = operation;
  const recordRef = doc(agencyRef, collection, recordId);
  const receiptRef = doc(agencyRef, 'accounts', identity.userId, 'ops', id);
  const { method, data } = buildDirectWrite(operation, identity, FIELD_VALUES);

  async function commitOperation(transaction) {
    const revision = method === 'set' ? 0 : (await transaction.get(recordRef)).get('revision');
    transaction[method](recordRef, data);
    transaction.set(receiptRef, { collection, recordId, createdAt: serverTimestamp() });
    return revision + 1;
  }

  return runTransaction(agencyRef.firestore, commitOperation, { maxAttempts: 1 });
}
