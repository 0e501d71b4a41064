import { getOrInsert } from '@callboard/core/collections';
import isEqual from 'fast-deep-equal';
import { createEmitter, createKeyedEmitter } from './support/emitter.js';

function pickLaterRevision(current, candidate) {
  return !current || candidate.revision > current.revision ? candidate : current;
}

function createTable() {
  return {
    partitions: new Set(),
    minimumCopyRevisions: new Map(),
    records: new Map(),
    lists: new Map(),
    version: 0,
    changeEmitter: createEmitter(),
    recordEmitter: createKeyedEmitter(),
  };
}

/**
 * The records that screens read. A partition is a Map by id of one query's server records.
 * `applyOverlay(collection, id, serverRecord)` returns the record with its queued operations applied.
 */
export function createRecordStore(applyOverlay) {
  const tables = new Map();
  const getTable = (collection) => getOrInsert(tables, collection, createTable);

  /** A full record wins over its shared copy. The copy replaces it only once it has caught up. */
  function getServerRecord(collection, id) {
    const { partitions, minimumCopyRevisions } = getTable(collection);
    let fullRecord;
    let sharedCopy;
    for (const partition of partitions) {
      const candidate = partition.get(id);
      if (candidate?.shared) sharedCopy = pickLaterRevision(sharedCopy, candidate);
      else if (candidate) fullRecord = pickLaterRevision(fullRecord, candidate);
    }
    if (!sharedCopy) return fullRecord;
    if (fullRecord) minimumCopyRevisions.set(id, fullRecord.revision);
    const isCopyStale = sharedCopy.revision < (minimumCopyRevisions.get(id) ?? 0);
    return fullRecord ?? (isCopyStale ? undefined : sharedCopy);
  }

  /** Recomputes the records with `ids`, and notifies the subscribers of those that changed. */
  function refreshRecords(collection, ids) {
    const table = getTable(collection);
    const changes = [];
    for (const id of ids) {
      const previous = table.records.get(id);
      const current = applyOverlay(collection, id, getServerRecord(collection, id));
      if (isEqual(previous, current)) continue;
      if (current) table.records.set(id, current);
      else table.records.delete(id);
      changes.push({ id, previous, current });
    }
    if (changes.length === 0) return;
    table.version += 1;
    table.lists.clear();
    table.changeEmitter.emit(changes);
    for (const { id } of changes) table.recordEmitter.emit(id);
  }

  /** Returns an empty partition, which is part of `collection` until `scope` closes. */
  function addPartition(collection, scope) {
    const partition = new Map();
    getTable(collection).partitions.add(partition);
    scope.onClose(() => {
      getTable(collection).partitions.delete(partition);
      refreshRecords(collection, partition.keys());
    });
    return partition;
  }

  function getList(collection, isDeleted) {
    const { lists, records } = getTable(collection);
    return getOrInsert(lists, isDeleted, () =>
      [...records.values()].filter((record) => Boolean(record.deleted) === isDeleted),
    );
  }

  const reader = {
    getRecord: (collection, id) => getTable(collection).records.get(id),
    /** The live Map by id, deleted records included. `getVersion` tells when it has changed. */
    getRecords: (collection) => getTable(collection).records,
    getVersion: (collection) => getTable(collection).version,
    listRecords: (collection) => getList(collection, false),
    listDeletedRecords: (collection) => getList(collection, true),
    subscribe: (collection, listener) => getTable(collection).changeEmitter.subscribe(listener),
    subscribeToRecord: (collection, id, listener) =>
      getTable(collection).recordEmitter.subscribe(id, listener),
  };

  return { reader, addPartition, getServerRecord, refreshRecords };
}
