import { createSyncError, STORAGE_FAILED, STORAGE_FULL } from './support/errors.js';

export const QUEUE_PREFIX = 'queue/';

function getUserPrefix(userId) {
  return `sync/${userId}/`;
}

/** Returns the parsed value, or null if `text` is absent or is not JSON. */
export function parseStoredJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Confines `storage` to the keys of one account, and gives write errors a `reason`. */
export function createAccountStorage(storage, { userId, agencyId }) {
  const prefix = `${getUserPrefix(userId)}${agencyId}/`;
  const activeWrites = new Set();
  let isClosed = false;

  async function runWrite(startWrite) {
    if (isClosed) throw createSyncError(STORAGE_FAILED);
    const write = startWrite();
    activeWrites.add(write);
    try {
      await write;
    } catch (error) {
      throw createSyncError(storage.isFullError(error) ? STORAGE_FULL : STORAGE_FAILED, error);
    } finally {
      activeWrites.delete(write);
    }
  }

  return {
    async listKeys(keyPrefix) {
      const keys = await storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(prefix + keyPrefix))
        .map((key) => key.slice(prefix.length));
    },
    getMany: (keys) => storage.getMany(keys.map((key) => prefix + key)),
    async setMany(entries) {
      if (entries.length === 0) return;
      await runWrite(() => storage.setMany(entries.map(([key, value]) => [prefix + key, value])));
    },
    async removeMany(keys) {
      if (keys.length === 0) return;
      await runWrite(() => storage.removeMany(keys.map((key) => prefix + key)));
    },

    /** Refuses further writes, and resolves when those in progress have ended. */
    async close() {
      isClosed = true;
      await Promise.allSettled([...activeWrites]);
    },
  };
}

/** Removes the offline copy of a user whose engine has stopped, and the queue unless `keepQueue`. */
export async function wipeUserStorage(storage, userId, { keepQueue = false } = {}) {
  const isKept = (key) => keepQueue && key.includes(`/${QUEUE_PREFIX}`);
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(getUserPrefix(userId)) && !isKept(key),
  );
  if (keys.length > 0) await storage.removeMany(keys);
}
