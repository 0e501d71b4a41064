import { useEffect } from 'react';
import { useEngine, useEngineValue } from './engineContext';

/** With `selectValue`, renders again only when the selected value changes. */
export function useSyncStatus(selectValue = (status) => status) {
  return useEngineValue((engine) => selectValue(engine.getStatus()));
}

export function useIsOnline() {
  return useSyncStatus((status) => status.isOnline);
}

/** Returns `{ pendingEntries, refusedGroups }`. */
export function useQueueSummary() {
  return useEngineValue((engine) => engine.getQueueSummary());
}

/** Calls `listener(entries)` each time the server refuses queued edits. */
export function useRefusalListener(listener) {
  const engine = useEngine();
  useEffect(() => engine.subscribeToRefusals(listener), [engine, listener]);
}
