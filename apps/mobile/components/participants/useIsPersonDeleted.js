import { getScope } from '@callboard/core/permissions';
import { useCallback, useSyncExternalStore } from 'react';
import { useAccount, useStore } from '../../context/agency';

/**
 * Returns `isPersonDeleted(personId)`. A missing record has been purged if the account can view
 * everyone; otherwise it is a hidden person, who stays on the event.
 */
export function useIsPersonDeleted() {
  const store = useStore();
  const canViewEveryone = getScope(useAccount(), 'people', 'view') === 'all';
  const subscribe = useCallback((listener) => store.subscribe('people', listener), [store]);
  useSyncExternalStore(subscribe, () => store.getVersion('people'));

  return (personId) => store.getRecord('people', personId)?.deleted ?? canViewEveryone;
}
