import { DAY_MS } from '@callboard/core/records';

export const WEEK_MS = 7 * DAY_MS;
const PEOPLE_BUCKET_COUNT = 32;

export function floorToMultiple(time, stepMs) {
  return Math.floor(time / stepMs) * stepMs;
}

function getBucketIndex(id) {
  let sum = 0;
  for (let index = 0; index < id.length; index += 1) sum += id.charCodeAt(index);
  return sum % PEOPLE_BUCKET_COUNT;
}

/** A shard id is `w<weeks since the epoch>` for a source with a window, and otherwise `b<bucket>`. */
export function getShardId({ collection, windowField }, record) {
  if (windowField) return `w${Math.floor(record[windowField] / WEEK_MS)}`;
  return `b${collection === 'people' ? getBucketIndex(record.id) : 0}`;
}

/** Returns the half-open `{ from, to }` of a week shard, or null for a bucket. */
export function getShardRange(shardId) {
  if (!shardId.startsWith('w')) return null;
  const from = Number(shardId.slice(1)) * WEEK_MS;
  return { from, to: from + WEEK_MS };
}

/** Orders shards for loading and eviction. Every screen needs the buckets, so they are nearest. */
export function getShardDistance(shardId, now) {
  const range = getShardRange(shardId);
  return range ? Math.abs(range.from + WEEK_MS / 2 - now) : 0;
}
