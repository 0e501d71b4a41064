import { createUrlCache } from '@callboard/core/media';

const urlCaches = new WeakMap();

export function getUrlCache(media) {
  if (!urlCaches.has(media)) urlCaches.set(media, createUrlCache(media));
  return urlCaches.get(media);
}
