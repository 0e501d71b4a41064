import { getOrInsert } from '@callboard/core/collections';
import { applyOperation, getRecordKey } from '@callboard/core/operations';

/** An acknowledged `revision` of 0 means that the record has been purged. */
function hasReachedRevision(serverRecord, revision) {
  return revision > 0 ? serverRecord?.revision >= revision : !serverRecord;
}

/**
 * Lays queued operations over server records. An acknowledged operation stays in the overlay until
 * the server record reaches its `revision`; `onSettled(entry)` is called at that moment.
 */
export function createOverlay({ identity, onSettled }) {
  const entriesByRecord = new Map();
  // Ids of operations that a snapshot has shown to be processed before their result arrived.
  const processedIds = new Set();
  // `{ collection, record }` by record key: the last known server record beneath the operations.
  const baseRecords = new Map();

  function setEntry(entry) {
    const { operation } = entry;
    getOrInsert(entriesByRecord, getRecordKey(operation), () => new Map()).set(operation.id, entry);
  }

  function removeEntry({ operation, state }) {
    const recordKey = getRecordKey(operation);
    const entries = entriesByRecord.get(recordKey);
    processedIds.delete(operation.id);
    if (!entries?.delete(operation.id)) return;
    if (entries.size === 0) entriesByRecord.delete(recordKey);
    // The base record can predate a settled operation, and would then show the earlier values.
    if (entries.size === 0 || state === 'settled') baseRecords.delete(recordKey);
  }

  function getEntries(collection, recordId) {
    return [...(entriesByRecord.get(getRecordKey({ collection, recordId }))?.values() ?? [])];
  }

  function applyOverlay(collection, recordId, serverRecord) {
    if (entriesByRecord.size === 0) return serverRecord;
    const entries = getEntries(collection, recordId);
    if (entries.length === 0) return serverRecord;
    const recordKey = getRecordKey({ collection, recordId });
    const isSettled = ({ state, revision }) =>
      state === 'applied' && hasReachedRevision(serverRecord, revision);
    if (entries.some(isSettled)) baseRecords.delete(recordKey);
    const baseRecord = serverRecord ?? baseRecords.get(recordKey)?.record;
    const lastProcessedIndex = entries.findIndex(
      ({ operation }) => operation.id === baseRecord?.lastOperationId,
    );
    let record = baseRecord;
    entries.forEach((entry, index) => {
      const { operation, queuedAt } = entry;
      if (index <= lastProcessedIndex) processedIds.add(operation.id);
      if (isSettled(entry)) onSettled(entry);
      else if (!processedIds.has(operation.id)) {
        record = applyOperation(record, operation, { ...identity, now: queuedAt });
      }
    });
    if (serverRecord && entriesByRecord.has(recordKey))
      baseRecords.set(recordKey, { collection, record: serverRecord });
    return record;
  }

  return { setEntry, removeEntry, getEntries, applyOverlay, baseRecords };
}
