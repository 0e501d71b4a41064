// A MediaStore can return signed URLs, which expire.
const URL_TTL_MS = 10 * 60_000;

/** Caches `media.getUrl`, so that a recycled list row can draw its photo in its first render. */
export function createUrlCache(media) {
  const entries = new Map();

  function getFreshEntry(mediaKey) {
    const entry = entries.get(mediaKey);
    return entry?.expiresAt > Date.now() ? entry : undefined;
  }

  async function resolveEntry(mediaKey, entry) {
    try {
      entry.url = await media.getUrl(mediaKey);
      return entry.url;
    } catch (error) {
      entries.delete(mediaKey);
      throw error;
    }
  }

  return {
    getCachedUrl: (mediaKey) => getFreshEntry(mediaKey)?.url,

    loadUrl(mediaKey) {
      const freshEntry = getFreshEntry(mediaKey);
      if (freshEntry) return freshEntry.promise;
      const entry = { expiresAt: Date.now() + URL_TTL_MS };
      entries.set(mediaKey, entry);
      entry.promise = resolveEntry(mediaKey, entry);
      return entry.promise;
    },
  };
}
