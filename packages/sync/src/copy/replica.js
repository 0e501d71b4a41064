import { getOrInsert } from '@callboard/core/collections';
import isEqual from 'fast-deep-equal';
import { createScope } from '../support/scope.js';
import { getShardId } from './shards.js';

/**
 * The device's records from one sync source, grouped into shards.
 *   cursor           the server time up to which a delta source has received changes
 *   isLoaded         whether the first load has completed
 *   missingShardIds  shards that are not whole in memory: unread, evicted or corrupt
 *   dirtyShardIds    shards that differ from storage, in the order in which to write them
 */
export function createReplica(source, store) {
  const partitionScope = createScope();
  const records = store.addPartition(source.collection, partitionScope);
  const recordsByShard = new Map();
  const missingShardIds = new Set();
  const dirtyShardIds = new Set();

  function removeFromShard(record) {
    const shardId = getShardId(source, record);
    const shardRecords = recordsByShard.get(shardId);
    shardRecords.delete(record.id);
    if (shardRecords.size === 0) recordsByShard.delete(shardId);
    // Written last, so that an interruption leaves a moved record in both shards, not in neither.
    dirtyShardIds.delete(shardId);
    dirtyShardIds.add(shardId);
  }

  function setRecord(record) {
    const previous = records.get(record.id);
    const shardId = getShardId(source, record);
    records.set(record.id, record);
    getOrInsert(recordsByShard, shardId, () => new Map()).set(record.id, record);
    if (previous && getShardId(source, previous) !== shardId) removeFromShard(previous);
  }

  // A delta source merges a listener with fetches, in any order. A set source has one listener,
  // and a shared copy can change without a new revision.
  function isChange(record) {
    const previous = records.get(record.id);
    if (!previous) return true;
    return source.mode === 'delta'
      ? record.revision > previous.revision
      : !isEqual(previous, record);
  }

  function applyChanges(receivedRecords, removedIds = []) {
    const changedRecords = receivedRecords.filter(isChange);
    for (const record of changedRecords) {
      dirtyShardIds.add(getShardId(source, record));
      setRecord(record);
    }
    for (const id of removedIds) {
      if (records.has(id)) removeFromShard(records.get(id));
      records.delete(id);
    }
    store.refreshRecords(source.collection, [...changedRecords.map(({ id }) => id), ...removedIds]);
  }

  /** Adds `[{ shardId, records }]` from storage. */
  function restoreShards(shards) {
    const restoredIds = [];
    for (const shard of shards) {
      missingShardIds.delete(shard.shardId);
      for (const record of shard.records) {
        const duplicate = records.get(record.id);
        if (duplicate && duplicate.revision >= record.revision) dirtyShardIds.add(shard.shardId);
        else setRecord(record);
        restoredIds.push(record.id);
      }
    }
    store.refreshRecords(source.collection, restoredIds);
  }

  const replica = {
    source,
    records,
    recordsByShard,
    missingShardIds,
    dirtyShardIds,
    cursor: null,
    // The cursor without the advances of live snapshots, which can precede a new `purgedThrough`.
    verifiedCursor: null,
    isLoaded: false,
    applyChanges,
    restoreShards,
    dispose: partitionScope.close,
    markWhole() {
      for (const shardId of missingShardIds) dirtyShardIds.add(shardId);
      missingShardIds.clear();
      replica.isLoaded = true;
    },
  };
  return replica;
}
