import { withTimeout } from '@callboard/core/timeout';
import { getThumbnailKey } from '@callboard/core/records';
import { getUrlCache } from '../media/getUrlCache';
import { loadPrintablePhoto } from './loadPrintablePhoto';

const PHOTO_TIMEOUT_MS = 15_000;
const COVER_MAX_EDGE = 1400;
const GALLERY_MAX_EDGE = 900;

async function loadPhoto(media, photoKey, maxEdge) {
  async function loadVariant(mediaKey) {
    const url = await getUrlCache(media).loadUrl(mediaKey);
    return loadPrintablePhoto({ url, mediaKey, maxEdge });
  }
  // Offline, the thumbnail is often cached where the full photo is not.
  const loading = loadVariant(photoKey).catch(() => loadVariant(getThumbnailKey(photoKey)));
  return withTimeout(loading, PHOTO_TIMEOUT_MS);
}

/** Returns a Map from photo key to printable URL, without the photos that cannot be loaded. */
export async function loadCardPhotos(media, cards) {
  const urlsByPhotoKey = new Map();
  if (!media) return urlsByPhotoKey;
  // One card at a time bounds the number of decoded photos in memory.
  for (const { photoKeys } of cards) {
    await Promise.allSettled(
      photoKeys.map(async (photoKey, index) => {
        const url = await loadPhoto(
          media,
          photoKey,
          index === 0 ? COVER_MAX_EDGE : GALLERY_MAX_EDGE,
        );
        urlsByPhotoKey.set(photoKey, url);
      }),
    );
  }
  return urlsByPhotoKey;
}
