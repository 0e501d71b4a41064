import { splitIntoChunks } from '../collections/index.js';
import { LIMITS } from '../records/index.js';

// Not under an account's prefix, because the list outlives a sign-out. A media key holds only ids.
const STORAGE_PREFIX = 'discardedUploads/';

/** Stores the keys of uploads that this device will not attach, until they are reported. */
export async function storeDiscardedUploads(storage, mediaKeys) {
  if (mediaKeys.length === 0) return;
  await storage.setMany(mediaKeys.map((mediaKey) => [STORAGE_PREFIX + mediaKey, mediaKey]));
}

/** Passes the agency's stored keys to `discardUploads({ mediaKeys })`, and removes those it accepts. */
export async function reportDiscardedUploads(storage, agencyId, discardUploads) {
  const allKeys = await storage.getAllKeys();
  const agencyKeys = allKeys.filter((key) => key.startsWith(`${STORAGE_PREFIX}${agencyId}/`));
  for (const keys of splitIntoChunks(agencyKeys, LIMITS.operationsPerCall)) {
    await discardUploads({ mediaKeys: keys.map((key) => key.slice(STORAGE_PREFIX.length)) });
    await storage.removeMany(keys);
  }
}
