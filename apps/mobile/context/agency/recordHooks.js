import { useCallback, useSyncExternalStore } from 'react';
import { useEngine } from './engineContext';

export function useStore() {
  return useEngine().store;
}

export function useActions() {
  return useEngine().actions;
}

/** Returns the record with its queued edits. It can be `deleted`, or undefined. */
export function useRecord(collection, id) {
  const store = useStore();
  const subscribe = useCallback(
    (listener) => store.subscribeToRecord(collection, id, listener),
    [store, collection, id],
  );
  return useSyncExternalStore(subscribe, () => store.getRecord(collection, id));
}

function useCollectionValue(collection, getValue) {
  const store = useStore();
  const subscribe = useCallback(
    (listener) => store.subscribe(collection, listener),
    [store, collection],
  );
  return useSyncExternalStore(subscribe, () => getValue(store));
}

/** Returns the records that are not deleted. The array is shared: copy it before sorting. */
export function useRecords(collection) {
  return useCollectionValue(collection, (store) => store.listRecords(collection));
}

export function useDeletedRecords(collection) {
  return useCollectionValue(collection, (store) => store.listDeletedRecords(collection));
}

export function useIsPending(collection, id) {
  const engine = useEngine();
  const subscribe = useCallback(
    (listener) => engine.subscribeToPending(collection, id, listener),
    [engine, collection, id],
  );
  return useSyncExternalStore(subscribe, () => engine.isPending(collection, id));
}
