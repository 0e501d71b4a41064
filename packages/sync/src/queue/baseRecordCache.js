import { getRecordKey } from '@callboard/core/operations';
import { can } from '@callboard/core/permissions';
import { parseStoredJson } from '../accountStorage.js';

// Not under the queue's prefix: the queue outlives an expired sign-in, and agency data must not.
const BASE_PREFIX = 'base/';
const BASE_FORMAT_VERSION = 1;

function parseBaseRecord(text) {
  const stored = parseStoredJson(text);
  return stored?.formatVersion === BASE_FORMAT_VERSION && stored.record ? stored : null;
}

/**
 * Stores the overlay's base records that are older than the copy's window, so that their unsent
 * edits can be shown after an offline restart. A base record is `{ collection, record }`.
 */
export function createBaseRecordCache(context) {
  const { copy, queueState, store, storage, shardStorage, scope, onError } = context;
  const { baseRecords } = queueState;
  // By record key. The record of an unreadable value is null.
  const storedRecords = new Map();
  let checkedAccount = null;

  function isViewable({ collection, record }) {
    const { account } = copy.state;
    return !account || can(account, 'view', collection, record);
  }

  function isBeforeWindow({ collection, record }) {
    const windowField = copy.getReplicas(collection)[0]?.source.windowField;
    return Boolean(windowField) && record[windowField] < copy.state.windowStart;
  }

  /** Adds base records that are in storage to the overlay. */
  function adoptRecords(storedBaseRecords) {
    for (const { collection, record } of storedBaseRecords) {
      const recordKey = getRecordKey({ collection, recordId: record.id });
      storedRecords.set(recordKey, record);
      const isMissing = queueState.hasOverlay(collection, record.id) && !baseRecords.has(recordKey);
      if (!isMissing || !isViewable({ collection, record })) continue;
      baseRecords.set(recordKey, { collection, record });
      store.refreshRecords(collection, [record.id]);
    }
  }

  /** Returns the readable base records in storage. The next write removes the others. */
  async function readRecords() {
    const keys = await storage.listKeys(BASE_PREFIX);
    storedRecords.clear();
    if (keys.length === 0) return [];
    for (const key of keys) storedRecords.set(key.slice(BASE_PREFIX.length), null);
    const texts = await storage.getMany(keys).catch(() => []);
    return texts.map(parseBaseRecord).filter(Boolean);
  }

  /** Never rejects, because an edit is sent without its base record too. */
  async function writeRecord(recordKey, baseRecord) {
    const text = JSON.stringify({ formatVersion: BASE_FORMAT_VERSION, ...baseRecord });
    try {
      await shardStorage.writeWithEviction(() =>
        storage.setMany([[BASE_PREFIX + recordKey, text]]),
      );
      storedRecords.set(recordKey, baseRecord.record);
    } catch (error) {
      if (!scope.isClosed) onError(error);
    }
  }

  /** Stores the base records of `entries` that are about to be queued, and returns them. */
  async function addRecords(entries) {
    const addedRecords = [];
    for (const { operation } of entries) {
      const { collection, recordId } = operation;
      const baseRecord = { collection, record: store.getServerRecord(collection, recordId) };
      if (!baseRecord.record || !isBeforeWindow(baseRecord)) continue;
      await writeRecord(getRecordKey(operation), baseRecord);
      addedRecords.push(baseRecord);
    }
    return addedRecords;
  }

  /** Brings storage in line with the overlay. Only the tab that stores the copy calls this. */
  async function writeRecords() {
    const expected = new Map(
      [...baseRecords].filter(([, baseRecord]) => isBeforeWindow(baseRecord)),
    );
    const obsoleteKeys = [...storedRecords.keys()].filter((recordKey) => !expected.has(recordKey));
    await storage.removeMany(obsoleteKeys.map((recordKey) => BASE_PREFIX + recordKey));
    for (const recordKey of obsoleteKeys) storedRecords.delete(recordKey);
    for (const [recordKey, baseRecord] of expected) {
      if (storedRecords.get(recordKey) !== baseRecord.record)
        await writeRecord(recordKey, baseRecord);
    }
  }

  /** Drops the base records that a changed account may no longer view. */
  function dropForbiddenRecords() {
    if (checkedAccount === copy.state.account) return;
    checkedAccount = copy.state.account;
    for (const [recordKey, baseRecord] of [...baseRecords]) {
      if (isViewable(baseRecord)) continue;
      baseRecords.delete(recordKey);
      store.refreshRecords(baseRecord.collection, [baseRecord.record.id]);
    }
  }

  return { readRecords, adoptRecords, addRecords, writeRecords, dropForbiddenRecords };
}
