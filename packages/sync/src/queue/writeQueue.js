import { createEmitter } from '../support/emitter.js';
import { createMutex } from '../support/mutex.js';
import { groupRefusedEntries } from './dependencies.js';
import { deleteEntries, readEntries, writeEntries } from './queueStorage.js';

const getOperationIds = (entries) => entries.map(({ operation }) => operation.id);

/**
 * The server replays a refusal for its operation id, so a retry needs a new id. The id is derived,
 * so that two tabs that retry the same entry send the same operation.
 */
function createRetryDraft({ operation, label, firstOperationId = operation.id, retryCount = 0 }) {
  return {
    operation: { ...operation, id: `${firstOperationId}_${retryCount + 1}` },
    label,
    firstOperationId,
    retryCount: retryCount + 1,
  };
}

/** Changes the queue: first in storage, then in memory, then in the account's other tabs. */
export function createWriteQueue(context) {
  const { queueState, baseRecordCache, storage, shardStorage, tabs, clock } = context;
  const runExclusive = createMutex();
  const refusalEmitter = createEmitter();
  let lastSequence = 0;

  function adoptEntries(entries) {
    for (const { sequence } of entries) lastSequence = Math.max(lastSequence, sequence);
    queueState.setEntries(entries);
  }

  function announceRefusals(entries) {
    const refusedEntries = entries.filter(({ state }) => state === 'refused');
    if (refusedEntries.length > 0) refusalEmitter.emit(refusedEntries);
  }

  function publishEntries(entries, { removedEntries = [], baseRecords = [] } = {}) {
    const removedIds = getOperationIds(removedEntries);
    tabs.postMessage({ entries, removedIds, baseRecords });
    queueState.removeEntries(removedIds);
    adoptEntries(entries);
    baseRecordCache.adoptRecords(baseRecords);
    announceRefusals(entries);
  }

  function storeEntries(entries) {
    return shardStorage.writeWithEviction(() => writeEntries(storage, entries));
  }

  function createPendingEntry(draft) {
    lastSequence += 1;
    return { ...draft, sequence: lastSequence, queuedAt: clock.now(), state: 'pending' };
  }

  function getRefusedEntries(operationIds) {
    const selectedIds = new Set(operationIds);
    return groupRefusedEntries(queueState.getEntries('refused'))
      .filter((group) => group.some(({ operation }) => selectedIds.has(operation.id)))
      .flat();
  }

  /** Brings memory in line with storage, which another tab may have changed. */
  async function loadEntries() {
    const [storedEntries, baseRecords] = await Promise.all([
      readEntries(storage),
      baseRecordCache.readRecords(),
    ]);
    const storedIds = new Set(getOperationIds(storedEntries));
    const refusedIds = getOperationIds([...queueState.getEntries('refused')]);
    queueState.removeEntries(refusedIds.filter((id) => !storedIds.has(id)));
    adoptEntries(
      storedEntries.filter(({ operation, state }) => {
        const knownState = queueState.getEntry(operation.id)?.state;
        return knownState !== state && knownState !== 'applied' && knownState !== 'settled';
      }),
    );
    baseRecordCache.adoptRecords(baseRecords);
  }

  /** `getDrafts()` returns `[{ operation, label }]`. It runs after all earlier changes to the queue. */
  async function appendOperations(getDrafts) {
    const entries = getDrafts().map(createPendingEntry);
    try {
      await storeEntries(entries);
    } catch (error) {
      // A save that reports failure must not be sent after a restart.
      await deleteEntries(storage, entries);
      throw error;
    }
    publishEntries(entries, { baseRecords: await baseRecordCache.addRecords(entries) });
  }

  // An acknowledgement is not stored: after a restart the operation is resent and finds its receipt.
  async function recordResults(results) {
    const entries = results.flatMap(({ operationId, status, revision, reason, message }) => {
      const entry = queueState.getEntry(operationId);
      if (entry?.state !== 'pending') return [];
      return status === 'applied'
        ? { ...entry, state: 'applied', revision }
        : { ...entry, state: 'refused', refusal: { reason, message } };
    });
    await storeEntries(entries.filter(({ state }) => state === 'refused'));
    publishEntries(entries);
  }

  async function removeSettledEntries(entries) {
    if (entries.length === 0) return;
    const sortedEntries = [...entries].sort((first, second) => first.sequence - second.sequence);
    await deleteEntries(storage, sortedEntries);
    // A tab that opened after the acknowledgement still holds these entries as pending.
    const appliedEntries = entries.map((entry) => ({ ...entry, state: 'applied' }));
    tabs.postMessage({ entries: appliedEntries, removedIds: [] });
    queueState.removeEntries(getOperationIds(entries));
  }

  async function retryOperations(operationIds) {
    const refusedEntries = getRefusedEntries(operationIds).filter(
      ({ operation }) => operation.kind !== 'unreadable',
    );
    // One at a time, so that storage and memory agree if a write fails.
    const storedEntries = [];
    try {
      for (const refusedEntry of refusedEntries) {
        const entry = createPendingEntry(createRetryDraft(refusedEntry));
        await storeEntries([entry]);
        storedEntries.push(entry);
      }
    } finally {
      publishEntries(storedEntries, {
        removedEntries: refusedEntries.slice(0, storedEntries.length),
      });
    }
  }

  async function discardOperations(operationIds) {
    // Dependents go first, so that an interruption leaves none without its create.
    const entries = getRefusedEntries(operationIds).reverse();
    await deleteEntries(storage, entries);
    publishEntries([], { removedEntries: entries });
  }

  function receiveMessage({ entries, removedIds, baseRecords = [] }) {
    queueState.removeEntries(removedIds);
    adoptEntries(
      entries.filter(
        ({ operation, state }) =>
          state !== 'applied' || queueState.getEntry(operation.id)?.state === 'pending',
      ),
    );
    baseRecordCache.adoptRecords(baseRecords);
    announceRefusals(entries);
  }

  const makeExclusive = (change) => (input) => runExclusive(() => change(input));
  return {
    subscribeToRefusals: refusalEmitter.subscribe,
    loadEntries: makeExclusive(loadEntries),
    appendOperations: makeExclusive(appendOperations),
    recordResults: makeExclusive(recordResults),
    removeSettledEntries: makeExclusive(removeSettledEntries),
    writeBaseRecords: makeExclusive(baseRecordCache.writeRecords),
    retryOperations: makeExclusive(retryOperations),
    discardOperations: makeExclusive(discardOperations),
    receiveMessage: makeExclusive(receiveMessage),
  };
}
