import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after } from 'node:test';
import { buildDirectWrite } from '@callboard/core/operations';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDocsFromServer,
  query,
  runTransaction,
  serverTimestamp,
  setLogLevel,
  getDocFromServer,
} from 'firebase/firestore';
import { FIELD_VALUES } from '../../../apps/mobile/firebase/transportWrites.js';
import { projectId } from '../../functions/support/index.js';

// The SDK logs a warning for every expected denial.
setLogLevel('error');

const rules = readFileSync(
  new URL('../../../apps/backend/firestore.rules', import.meta.url),
  'utf8',
);
const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
after(() => environment.cleanup());

/** Returns a client for `user`, or a signed-out one for null. Its paths are relative to `agencyId`. */
export function createRulesClient(user, agencyId = user.agencyId) {
  const context = user
    ? environment.authenticatedContext(user.id, { agencyId: user.agencyId, role: user.role })
    : environment.unauthenticatedContext();
  const agencyRef = doc(context.firestore(), 'agencies', agencyId);
  const getRef = (path) => doc(agencyRef, path);
  const commitWrites = (addWrites) =>
    runTransaction(agencyRef.firestore, async (transaction) => void addWrites(transaction));

  return {
    agencyRef,
    getDocument: (path) => getDocFromServer(path ? getRef(path) : agencyRef),
    listDocuments: (path, ...constraints) =>
      getDocsFromServer(query(collection(agencyRef, path), ...constraints)),
    mergeDocument: (path, data) =>
      commitWrites((writes) => writes.set(path ? getRef(path) : agencyRef, data, { merge: true })),
    deleteDocument: (path) => commitWrites((writes) => writes.delete(getRef(path))),

    /** Writes `operation` as the app does. `data` and `receipt` override fields; a null `receipt` omits it. */
    writeOperation(operation, { data, receipt } = {}) {
      const { id, collection: collectionName, recordId } = operation;
      const userId = user?.id ?? 'anonymous';
      const write = buildDirectWrite(operation, { agencyId, userId }, FIELD_VALUES);
      return commitWrites((writes) => {
        writes[write.method](getRef(`${collectionName}/${recordId}`), { ...write.data, ...data });
        if (receipt === null) return;
        writes.set(getRef(`accounts/${userId}/ops/${id}`), {
          collection: collectionName,
          recordId,
          createdAt: serverTimestamp(),
          ...receipt,
        });
      });
    },
  };
}

export function assertDenied(promise, message) {
  return assert.rejects(promise, { code: 'permission-denied' }, message);
}

/** Resolves with whether the rules allowed the request, and rejects on any other failure. */
export async function isAllowed(promise) {
  try {
    await promise;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
