import { useEngineValue } from './engineContext';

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
