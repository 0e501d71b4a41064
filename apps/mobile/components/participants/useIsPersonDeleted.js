import { getScope } from '@callboard/core/permissions';
import { useCallback, useSyncExternalStore } from 'react';
import { useAccount, useStore, useSyncStatus } from '../../context/agency';

/**
 * Returns `isPersonDeleted(personId)`. A missing record has been purged if the device holds
 * everyone; otherwise it is a hidden person, who stays on the event.
 */
export function useIsPersonDeleted() {
  const store = useStore();
  const canViewEveryone = getScope(useAccount(), 'people', 'view') === 'all';
  const isSynced = useSyncStatus(({ progress }) => progress === null);
  const subscribe = useCallback((listener) => store.subscribe('people', listener), [store]);
  useSyncExternalStore(subscribe, () => store.getVersion('people'));

  return (personId) =>
    store.getRecord('people', personId)?.deleted ?? (canViewEveryone && isSynced);
}
