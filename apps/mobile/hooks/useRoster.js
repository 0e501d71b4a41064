import { createRoster } from '@callboard/core/people';
import { useMemo, useSyncExternalStore } from 'react';
import { createStore } from 'zustand/vanilla';
import { useStore } from '../context/agency';

const rosterStores = new WeakMap();

/** One roster serves all lists for the lifetime of `recordStore`. Each change gives a new state object. */
function getRosterStore(recordStore) {
  if (!rosterStores.has(recordStore)) {
    const roster = createRoster(() => recordStore.getRecords('people').values());
    const rosterStore = createStore(() => ({ roster }));
    recordStore.subscribe('people', (changes) => {
      roster.applyChanges(changes);
      rosterStore.setState({ roster });
    });
    rosterStores.set(recordStore, rosterStore);
  }
  return rosterStores.get(recordStore);
}

function useRosterState() {
  const { subscribe, getState } = getRosterStore(useStore());
  return useSyncExternalStore(subscribe, getState);
}

/** Returns the people of `kinds` (default: all) who match `query`, sorted by name. */
export function usePeople({ query = '', kinds } = {}) {
  const state = useRosterState();
  const kindList = kinds?.join(',');
  return useMemo(
    () => state.roster.searchPeople({ query, kinds: kindList?.split(',') }),
    [state, query, kindList],
  );
}

/** Returns the tags in use, most frequent first. */
export function usePersonTags() {
  return useRosterState().roster.getTags();
}

/** Returns the people whose name equals `fullName` apart from case and accents. */
export function usePeopleNamed(fullName) {
  return useRosterState().roster.findPeopleByName(fullName);
}
