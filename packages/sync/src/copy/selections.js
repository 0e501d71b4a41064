import isEqual from 'fast-deep-equal';
import { subtractRanges } from './queries.js';
import { floorToMultiple, getShardRange, WEEK_MS } from './shards.js';

// Older records load in blocks, so that paging back by day does not query for every page.
const BLOCK_MS = 4 * WEEK_MS;

/** Whether `replica` holds every record inside the window that the selector can name. */
export function isWholeInWindow(replica, { range }) {
  const isSelected = (shardRange) =>
    !range || (shardRange.from < range.to && range.from < shardRange.to);
  return replica.isLoaded && ![...replica.missingShardIds].map(getShardRange).some(isSelected);
}

/** Returns the parts of `selector` that are outside the window and that no selection covers. */
export function getUncoveredSelectors({ source, windowStart, selections }, { filter, range }) {
  if (!source.windowField) return [];
  if (filter) {
    return selections.some((selection) => isEqual(selection.filter, filter)) ? [] : [{ filter }];
  }
  if (range.from >= windowStart) return [];
  const blockRange = {
    from: floorToMultiple(range.from, BLOCK_MS),
    to: Math.min(floorToMultiple(range.to, BLOCK_MS) + BLOCK_MS, windowStart),
  };
  const coveredRanges = selections.map((selection) => selection.range).filter(Boolean);
  return subtractRanges(blockRange, coveredRanges).map((gap) => ({ range: gap }));
}
