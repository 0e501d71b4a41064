import { CURSOR_OVERLAP_MS } from './offlineCopy.js';
import { createQuery } from './queries.js';
import { floorToMultiple, getShardRange, WEEK_MS } from './shards.js';

const PAGE_SIZE = 500;

/** Syncs an unfiltered source: a listener on `updatedAt`, and fetches for what the device lacks. */
export function createDeltaSync({ transport, retryRunner, onChange }, session, replica) {
  const { scope, serverTime, windowStart } = session;
  const { source } = replica;

  async function loadSelection(selector, onNextPage) {
    let page = [];
    do {
      const query = {
        ...createQuery(source, selector),
        page: { size: PAGE_SIZE, after: page[page.length - 1] ?? null },
      };
      page = await retryRunner.runTask(scope, () => transport.fetchQuery(query));
      replica.applyChanges(page);
      if (page.length === PAGE_SIZE) onNextPage?.();
    } while (page.length === PAGE_SIZE);
    onChange();
  }

  function subscribeToChanges(observer) {
    const range = { field: 'updatedAt', from: replica.cursor - CURSOR_OVERLAP_MS, to: Infinity };
    return transport.watchQuery({ ...createQuery(source), range }, observer);
  }

  /** Resolves at the first snapshot. Removals are ignored: a delete arrives as `deleted: true`. */
  function startListener() {
    replica.cursor ??= serverTime;
    replica.verifiedCursor ??= serverTime;
    return new Promise((resolve) => {
      retryRunner.runListener(scope, subscribeToChanges, ({ records }) => {
        replica.applyChanges(records);
        replica.verifiedCursor = serverTime;
        replica.cursor = records.reduce(
          (cursor, { updatedAt }) => Math.max(cursor, updatedAt),
          Math.max(replica.cursor, serverTime),
        );
        onChange();
        resolve();
      });
    });
  }

  /** Returns the selectors that the replica lacks: `nearest` for Home, and the `remaining` ones. */
  function planLoad() {
    if (!source.windowField) {
      const isWhole = replica.isLoaded && replica.missingShardIds.size === 0;
      return { nearest: isWhole ? [] : [{}], remaining: [] };
    }
    if (replica.isLoaded) {
      const ranges = [...replica.missingShardIds].map(getShardRange);
      const remaining = ranges.filter(({ to }) => to > windowStart).map((range) => ({ range }));
      return { nearest: [], remaining };
    }
    const weekStart = floorToMultiple(serverTime, WEEK_MS);
    const from = weekStart - 2 * WEEK_MS;
    const to = weekStart + 2 * WEEK_MS;
    return {
      nearest: [{ range: { from, to } }],
      remaining: [
        { range: { from: to, to: Infinity } },
        { range: { from: windowStart, to: from } },
      ],
    };
  }

  return { startListener, planLoad, loadSelection };
}
