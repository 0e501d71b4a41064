import { DAY_MS, LIMITS } from '@callboard/core/records';
import { createDeltaSync } from './deltaSync.js';
import { getUncoveredSelectors } from './selections.js';
import { createSetSync } from './setSync.js';
import { floorToMultiple, WEEK_MS } from './shards.js';

const WINDOW_MS = (30 + LIMITS.eventDays) * DAY_MS;

/** Syncs the copy's current replicas until `scope` closes. `serverTime` precedes all its reads. */
export function createSession(context, { scope, serverTime }) {
  const { copy, clock, onChange } = context;
  const windowStart = floorToMultiple(serverTime - WINDOW_MS, WEEK_MS);
  const sourceSyncs = copy.getReplicas().map((replica) => {
    const createSync = replica.source.mode === 'delta' ? createDeltaSync : createSetSync;
    const sync = createSync(context, { scope, serverTime, windowStart }, replica);
    return { ...sync, replica, plan: sync.planLoad(), selections: [] };
  });
  let pageCount = sourceSyncs.flatMap(({ plan }) => [...plan.nearest, ...plan.remaining]).length;
  let loadedPageCount = 0;
  let isComplete = false;

  function countExtraPage() {
    pageCount += 1;
    loadedPageCount += 1;
    onChange();
  }

  async function loadSelectors(sync, selectors) {
    for (const selector of selectors) {
      await sync.loadSelection(selector, countExtraPage);
      loadedPageCount += 1;
    }
  }

  async function syncReplicas() {
    copy.state.windowStart = windowStart;
    // Each listener starts before its fetches, so that no change falls between them.
    await Promise.all(
      sourceSyncs.flatMap((sync) => [sync.startListener(), loadSelectors(sync, sync.plan.nearest)]),
    );
    copy.state.isReady = true;
    await Promise.all(
      sourceSyncs.map(async (sync) => {
        await loadSelectors(sync, sync.plan.remaining);
        sync.replica.markWhole();
        onChange();
      }),
    );
    isComplete = true;
    copy.state.lastSyncedAt = clock.now();
    onChange();
  }

  /** Starts loading the part of `selector` that is outside the window. Repeated calls are free. */
  function requestSelection(selector) {
    for (const { replica, selections, loadSelection } of sourceSyncs) {
      const { source } = replica;
      if (source.collection !== selector.collection) continue;
      for (const uncovered of getUncoveredSelectors(
        { source, windowStart, selections },
        selector,
      )) {
        const selection = { ...uncovered, isLoaded: false };
        selections.push(selection);
        loadSelection(uncovered).then(() => {
          selection.isLoaded = true;
          onChange();
        });
      }
    }
  }

  function getLoadedSelections(replica) {
    const selections = sourceSyncs.find((sync) => sync.replica === replica)?.selections ?? [];
    return selections.filter(({ isLoaded }) => isLoaded);
  }

  return {
    syncReplicas,
    requestSelection,
    getLoadedSelections,
    getProgress: () => loadedPageCount / Math.max(pageCount, 1),
    isComplete: () => isComplete,
  };
}
