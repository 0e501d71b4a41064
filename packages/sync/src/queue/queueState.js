import { getOrInsert } from '@callboard/core/collections';
import { getRecordKey } from '@callboard/core/operations';
import { createKeyedEmitter } from '../support/emitter.js';
import { createOverlay } from './overlay.js';

/**
 * The queue in memory. An entry is `{ operation, sequence, queuedAt, label, state }`, and its state is
 *   pending  waiting for a result from the server
 *   applied  acknowledged with a `revision` that no snapshot has reached yet
 *   settled  contained in the server record; removed once the offline copy is stored
 *   refused  rolled back, with a `refusal`; kept until the user retries or discards it
 */
export function createQueueState({ identity, refreshRecords, onChange }) {
  const entriesByState = {
    pending: new Map(),
    applied: new Map(),
    settled: new Map(),
    refused: new Map(),
  };
  const entriesById = new Map();
  const recordEmitter = createKeyedEmitter();
  const overlay = createOverlay({
    identity,
    onSettled: (entry) => indexEntry({ ...entry, state: 'settled' }),
  });
  let version = 0;

  function indexEntry(entry) {
    const { id } = entry.operation;
    const previousState = entriesById.get(id)?.state;
    if (previousState && previousState !== entry.state) entriesByState[previousState].delete(id);
    entriesById.set(id, entry);
    entriesByState[entry.state].set(id, entry);
    if (entry.state === 'pending' || entry.state === 'applied') overlay.setEntry(entry);
    else overlay.removeEntry(entry);
  }

  function publishChanges(entries) {
    if (entries.length === 0) return;
    version += 1;
    const idsByCollection = new Map();
    for (const { operation } of entries) {
      getOrInsert(idsByCollection, operation.collection, () => new Set()).add(operation.recordId);
    }
    for (const [collection, ids] of idsByCollection) refreshRecords(collection, ids);
    for (const { operation } of entries) recordEmitter.emit(getRecordKey(operation));
    onChange();
  }

  function getPendingEntries(collection, recordId) {
    return overlay.getEntries(collection, recordId).filter(({ state }) => state === 'pending');
  }

  return {
    applyOverlay: overlay.applyOverlay,
    baseRecords: overlay.baseRecords,
    hasOverlay: (collection, recordId) => overlay.getEntries(collection, recordId).length > 0,
    getVersion: () => version,
    getEntry: (operationId) => entriesById.get(operationId),
    /** Iterates over the entries in `state`, in the order in which they entered it. */
    getEntries: (state) => entriesByState[state].values(),
    countEntries: (state) => entriesByState[state].size,
    getPendingEntries,
    subscribeToRecord: (collection, recordId, listener) =>
      recordEmitter.subscribe(getRecordKey({ collection, recordId }), listener),

    setEntries(entries) {
      entries.forEach(indexEntry);
      publishChanges(entries);
    },

    removeEntries(operationIds) {
      const entries = operationIds.map((id) => entriesById.get(id)).filter(Boolean);
      for (const entry of entries) {
        entriesById.delete(entry.operation.id);
        entriesByState[entry.state].delete(entry.operation.id);
        overlay.removeEntry(entry);
      }
      publishChanges(entries);
    },
  };
}
