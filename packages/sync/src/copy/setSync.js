import { createQuery } from './queries.js';

/** Syncs a filtered source with plain listeners, whose results replace what the device holds. */
export function createSetSync({ store, transport, retryRunner, onChange }, session, replica) {
  const { scope, windowStart } = session;
  const { source } = replica;

  /** Keeps `heldRecords` equal to the query's result through `applyChanges`. Resolves at the first snapshot. */
  function watchSelection(selector, heldRecords, applyChanges) {
    const subscribe = (observer) => transport.watchQuery(createQuery(source, selector), observer);
    function getAbsentIds(records) {
      const presentIds = new Set(records.map(({ id }) => id));
      return [...heldRecords.keys()].filter((id) => !presentIds.has(id));
    }
    return new Promise((resolve) => {
      retryRunner.runListener(scope, subscribe, ({ records, removedIds }, isFirst) => {
        applyChanges(records, isFirst ? getAbsentIds(records) : removedIds);
        onChange();
        resolve();
      });
    });
  }

  function startListener() {
    const selector = source.windowField ? { range: { from: windowStart, to: Infinity } } : {};
    return watchSelection(selector, replica.records, replica.applyChanges);
  }

  /** Records outside the window get their own listener and partition, which is not stored. */
  function loadSelection(selector) {
    const partition = store.addPartition(source.collection, scope);
    return watchSelection(selector, partition, (records, removedIds) => {
      for (const record of records) partition.set(record.id, record);
      for (const id of removedIds) partition.delete(id);
      store.refreshRecords(source.collection, [...records.map(({ id }) => id), ...removedIds]);
    });
  }

  return { startListener, planLoad: () => ({ nearest: [], remaining: [] }), loadSelection };
}
