import { createRefusal, getRecordKey } from '@callboard/core/operations';
import { LIMITS } from '@callboard/core/records';
import { getDependencyKeys, isFailedCreate } from './dependencies.js';

// A callable accepts 10 MB, and one character takes up to three bytes.
const MAX_BATCH_CHARACTERS = 2_000_000;

/** Sends pending operations in order, with one request in flight at a time. */
export function createSender({ queueState, writeQueue, store, transport, retryRunner, scope }) {
  let isSending = false;

  function getBlockingKeys() {
    const failedCreates = [...queueState.getEntries('refused')]
      .filter(isFailedCreate)
      .map(({ operation }) => operation)
      .filter(({ collection, recordId }) => !store.reader.getRecord(collection, recordId));
    return new Set(failedCreates.map(getRecordKey));
  }

  function getNextBatch() {
    const operations = [];
    let characterCount = 0;
    for (const { operation } of queueState.getEntries('pending')) {
      operations.push(operation);
      characterCount += JSON.stringify(operation).length;
      if (operations.length === LIMITS.operationsPerCall) break;
      if (characterCount > MAX_BATCH_CHARACTERS) break;
    }
    return operations;
  }

  /** Returns results for some or all of the next batch. */
  async function sendNextBatch() {
    const operations = getNextBatch();
    if (operations.length === 0) return [];
    const blockingKeys = getBlockingKeys();
    const blockedOperations = operations.filter((operation) =>
      getDependencyKeys(operation).some((key) => blockingKeys.has(key)),
    );
    if (blockedOperations.length === 0) {
      return transport.sendOperations(operations, store.getServerRecord);
    }
    return blockedOperations.map(({ id }) => ({
      operationId: id,
      status: 'refused',
      ...createRefusal('dependency_refused'),
    }));
  }

  async function sendPendingOperations() {
    if (isSending) return;
    isSending = true;
    while (queueState.countEntries('pending') > 0) {
      const results = await retryRunner.runTask(scope, sendNextBatch);
      // A refusal is stored before the next request, or a restart would resend it out of order.
      await retryRunner.runTask(scope, () => writeQueue.recordResults(results));
    }
    isSending = false;
  }

  return { sendPendingOperations };
}
