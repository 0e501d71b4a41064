import { getMediaKeys, getThumbnailKey } from '@callboard/core/records';
import { difference, uniq } from 'es-toolkit';
import { readDocument } from '../database/documents.js';
import { getRecordRef } from '../database/references.js';

async function removeFiles(media, mediaKeys) {
  if (!media) return;
  const fileKeys = uniq(mediaKeys).flatMap((mediaKey) => [mediaKey, getThumbnailKey(mediaKey)]);
  await Promise.all(fileKeys.map((fileKey) => media.remove(fileKey)));
}

export function removeRecordMedia(media, collection, record) {
  return removeFiles(media, getMediaKeys(collection, record));
}

/** Removes the files that `before` names and `after` does not. */
export async function removeDroppedMedia(media, collection, { agencyId, before, after }) {
  if (!before || !after) return;
  const droppedKeys = difference(getMediaKeys(collection, before), getMediaKeys(collection, after));
  if (droppedKeys.length === 0) return;
  // A later write may have added a key back before this trigger ran.
  const current = await readDocument(getRecordRef(agencyId, collection, after.id));
  await removeFiles(
    media,
    difference(droppedKeys, current ? getMediaKeys(collection, current) : []),
  );
}
