import { createDelayedTask } from '../support/delayedTask.js';
import { STORAGE_FULL } from '../support/errors.js';
import { getExpectedShardIds, MANIFEST_KEY, serializeManifest } from './manifest.js';
import { getShardName } from './shardStorage.js';

const WRITE_DELAY_MS = 100;

/** Stores the copy: changed shards, then the manifest with the cursors, then the shorter queue. */
export function createCopyWriter(context) {
  const { copy, queueState, writeQueue, storage, shardStorage, clock, scope, onError } = context;
  let storedManifestText = null;

  function getWholeShardNames(replica) {
    return getExpectedShardIds(replica, copy.state.windowStart)
      .filter((shardId) => !replica.missingShardIds.has(shardId))
      .map((shardId) => getShardName({ sourceKey: replica.source.key, shardId }));
  }

  async function writeDirtyShard(replica, shard) {
    const records = [...(replica.recordsByShard.get(shard.shardId)?.values() ?? [])];
    replica.dirtyShardIds.delete(shard.shardId);
    try {
      await shardStorage.writeShard(shard, records);
    } catch (error) {
      replica.dirtyShardIds.add(shard.shardId);
      throw error;
    }
  }

  async function writeManifest(text) {
    if (text === storedManifestText) return;
    try {
      await shardStorage.writeWithEviction(() => storage.setMany([[MANIFEST_KEY, text]]));
      storedManifestText = text;
    } catch (error) {
      if (error.reason !== STORAGE_FULL.reason) throw error;
      // Every shard has been evicted by now, and the queue needs the remaining space.
      await storage.removeMany([MANIFEST_KEY]);
      storedManifestText = null;
    }
  }

  async function writeCopy() {
    // Captured before the first await: the stored cursors must not be ahead of the stored shards.
    const manifestText = serializeManifest(copy);
    const settledEntries = [...queueState.getEntries('settled')];
    const replicas = copy.getReplicas();
    const wholeShardNames = new Set(replicas.flatMap(getWholeShardNames));
    const isWhole = (shard) => wholeShardNames.has(getShardName(shard));

    // First, because a shard that has left the window can hold a record with unsent edits.
    await writeQueue.writeBaseRecords();
    await shardStorage.removeShards(shardStorage.listShards().filter((shard) => !isWhole(shard)));
    for (const replica of replicas) {
      const sourceKey = replica.source.key;
      const dirtyShards = [...replica.dirtyShardIds].map((shardId) => ({ sourceKey, shardId }));
      for (const shard of dirtyShards.filter(isWhole)) await writeDirtyShard(replica, shard);
    }
    await writeManifest(manifestText);
    await writeQueue.removeSettledEntries(settledEntries);
  }

  /**
   * Prepares this tab to write. The previous writer's cursors can be ahead of this tab's records,
   * so the manifest is first reset to `loadedManifestText`, from which this tab started.
   */
  async function takeOverStorage(loadedManifestText) {
    await shardStorage.scanShards();
    [storedManifestText] = await storage.getMany([MANIFEST_KEY]);
    await writeManifest(loadedManifestText ?? '{}');
  }

  const scheduleWrite = createDelayedTask({ clock, scope, delayMs: WRITE_DELAY_MS }, () =>
    writeCopy().catch((error) => {
      if (!scope.isClosed) onError(error);
    }),
  );

  return { takeOverStorage, scheduleWrite };
}
