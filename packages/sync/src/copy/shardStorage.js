import { getOrInsert } from '@callboard/core/collections';
import { parseStoredJson } from '../accountStorage.js';
import { STORAGE_FULL } from '../support/errors.js';
import { getShardDistance } from './shards.js';

const SHARD_PREFIX = 'copy/';
// Android cannot read large values. At three bytes a character, a part stays under 1 MB.
const MAX_PART_CHARACTERS = 330_000;

export function getShardName({ sourceKey, shardId }) {
  return `${SHARD_PREFIX}${sourceKey}/${shardId}`;
}

/** `writeId` ties the parts together, so that a reader detects an interrupted write. */
function serializeParts(records, writeId) {
  const parts = [[]];
  let characterCount = 0;
  for (const record of records) {
    const text = JSON.stringify(record);
    if (characterCount > 0 && characterCount + text.length > MAX_PART_CHARACTERS) {
      parts.push([]);
      characterCount = 0;
    }
    parts[parts.length - 1].push(text);
    characterCount += text.length + 1;
  }
  const header = `"writeId":${JSON.stringify(writeId)},"partCount":${parts.length}`;
  return parts.map((texts) => `{${header},"records":[${texts.join(',')}]}`);
}

function parseParts(texts) {
  const parts = texts.map(parseStoredJson);
  const isWhole = parts.every(
    (part) =>
      part?.partCount === parts.length &&
      part.writeId === parts[0].writeId &&
      Array.isArray(part.records) &&
      part.records.every((record) => typeof record?.id === 'string'),
  );
  return isWhole ? parts.flatMap((part) => part.records) : null;
}

/** Stores each shard, `{ sourceKey, shardId }`, under `copy/<sourceKey>/<shardId>/<partIndex>`. */
export function createShardStorage({ storage, clock, createId }) {
  let storedShards = new Map();

  /** Reads which shards are in storage. Another tab may have changed them. */
  async function scanShards() {
    const shards = new Map();
    for (const key of await storage.listKeys(SHARD_PREFIX)) {
      const [sourceKey, shardId] = key.slice(SHARD_PREFIX.length).split('/');
      const shard = { sourceKey, shardId, keys: [] };
      getOrInsert(shards, getShardName(shard), () => shard).keys.push(key);
    }
    storedShards = shards;
  }

  const getStoredKeys = (shard) => storedShards.get(getShardName(shard))?.keys ?? [];

  /** Returns the shard's records, or null if it is absent, unreadable or corrupt. */
  async function readShard(shard) {
    const keys = getStoredKeys(shard);
    if (keys.length === 0) return null;
    return storage.getMany(keys).then(parseParts, () => null);
  }

  async function removeShards(shards) {
    await storage.removeMany(shards.flatMap(getStoredKeys));
    for (const shard of shards) storedShards.delete(getShardName(shard));
  }

  /** Runs `write`. While storage is full, evicts the farthest shard beyond `distance` and repeats. */
  async function writeWithEviction(write, distance = -1) {
    for (;;) {
      try {
        return await write();
      } catch (error) {
        if (error.reason !== STORAGE_FULL.reason) throw error;
        const now = clock.now();
        const getDistance = ({ shardId }) => getShardDistance(shardId, now);
        const [farthestShard] = [...storedShards.values()]
          .filter((shard) => !shard.isBeingWritten && getDistance(shard) > distance)
          .sort((first, second) => getDistance(second) - getDistance(first));
        if (!farthestShard) throw error;
        await removeShards([farthestShard]);
      }
    }
  }

  /** Stores the shard. If it does not fit, removes it, so that the next start fetches it again. */
  async function writeShard(shard, records) {
    const name = getShardName(shard);
    const entries = serializeParts(records, createId()).map((text, index) => [
      `${name}/${index}`,
      text,
    ]);
    const keys = entries.map(([key]) => key);
    await storage.removeMany(getStoredKeys(shard).filter((key) => !keys.includes(key)));
    storedShards.set(name, { ...shard, keys, isBeingWritten: true });
    try {
      const distance = getShardDistance(shard.shardId, clock.now());
      await writeWithEviction(() => storage.setMany(entries), distance).finally(() =>
        storedShards.set(name, { ...shard, keys }),
      );
    } catch (error) {
      if (error.reason !== STORAGE_FULL.reason) throw error;
      await removeShards([shard]);
    }
  }

  return {
    scanShards,
    listShards: () => [...storedShards.values()],
    readShard,
    writeShard,
    removeShards,
    writeWithEviction,
  };
}
