import { getAssignedValues } from '../operations/index.js';
import { getMediaKeys, getThumbnailKey } from '../records/index.js';

/** Removes an image and its thumbnail. Returns no promise, because `remove` can stay pending offline. */
export function removeMediaFiles(media, mediaKey) {
  Promise.allSettled([media.remove(mediaKey), media.remove(getThumbnailKey(mediaKey))]);
}

/** Returns the media keys that a refused `operation` adds and that `record` does not name. */
export function getUnattachedMediaKeys(operation, record) {
  const { collection, patch = [] } = operation;
  const photoKeys = patch
    .filter(({ action, path }) => action === 'add' && path[0] === 'photoKeys')
    .map(({ value }) => value);
  const { attachments = {} } = getAssignedValues(operation);
  const attachedKeys = record ? getMediaKeys(collection, record) : [];
  return getMediaKeys(collection, { photoKeys, attachments }).filter(
    (mediaKey) => !attachedKeys.includes(mediaKey),
  );
}
