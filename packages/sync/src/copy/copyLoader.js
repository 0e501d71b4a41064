import { splitIntoChunks } from '@callboard/core/collections';
import { yieldToEventLoop } from '../support/clock.js';
import { getShardDistance, getShardRange } from './shards.js';

// The current week and the two before it hold every event that can be under way.
const NEAREST_STARTED_WEEK_COUNT = 3;
const NEAREST_FUTURE_WEEK_COUNT = 2;
const SHARDS_PER_CHUNK = 4;

function sortByDistance(shardIds, now) {
  return [...shardIds].sort(
    (first, second) => getShardDistance(first, now) - getShardDistance(second, now),
  );
}

function getNearestShardIds(replica, now) {
  const shardIds = sortByDistance(replica.missingShardIds, now);
  const weekIds = shardIds.filter(getShardRange);
  const hasStarted = (shardId) => getShardRange(shardId).from <= now;
  return [
    ...shardIds.filter((shardId) => !getShardRange(shardId)),
    ...weekIds.filter(hasStarted).slice(0, NEAREST_STARTED_WEEK_COUNT),
    ...weekIds.filter((shardId) => !hasStarted(shardId)).slice(0, NEAREST_FUTURE_WEEK_COUNT),
  ];
}

function restoreManifest({ copy, shardStorage }, manifest) {
  const { account, agency, windowStart, lastSyncedAt, sources } = manifest;
  Object.assign(copy.state, { agency, windowStart, lastSyncedAt });
  copy.setAccount(account);
  for (const replica of copy.getReplicas()) {
    const stored = sources[replica.source.key];
    if (!stored) continue;
    replica.cursor = stored.cursor;
    replica.verifiedCursor = stored.cursor;
    replica.isLoaded = stored.isLoaded;
    for (const shardId of stored.shardIds) replica.missingShardIds.add(shardId);
    // Shards are written before the manifest, so an interrupted write leaves some unlisted.
    for (const { sourceKey, shardId } of shardStorage.listShards()) {
      if (sourceKey === replica.source.key) replica.missingShardIds.add(shardId);
    }
  }
}

/** Reads the stored copy into memory. `onNearestLoaded` is called as soon as Home can be drawn. */
export async function loadCopy(context, manifest, onNearestLoaded) {
  const { copy, shardStorage, clock, scope } = context;
  const now = clock.now();

  async function loadShards(replica, shardIds) {
    const shards = await Promise.all(
      shardIds.map(async (shardId) => ({
        shardId,
        records: await shardStorage.readShard({ sourceKey: replica.source.key, shardId }),
      })),
    );
    replica.restoreShards(shards.filter(({ records }) => records !== null));
  }

  restoreManifest(context, manifest);
  const replicas = copy.getReplicas();
  await Promise.all(
    replicas.map((replica) => loadShards(replica, getNearestShardIds(replica, now))),
  );
  copy.state.isReady = manifest.isReady;
  onNearestLoaded();

  for (const replica of replicas) {
    const remainingIds = sortByDistance(replica.missingShardIds, now);
    for (const shardIds of splitIntoChunks(remainingIds, SHARDS_PER_CHUNK)) {
      await yieldToEventLoop(clock);
      if (scope.isClosed) return;
      await loadShards(replica, shardIds);
    }
  }
}
