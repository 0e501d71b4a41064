import { getMediaKeys, getThumbnailKey } from '@callboard/core/records';
import { difference, uniq } from 'es-toolkit';
import { readDocument, readQuery } from '../database/documents.js';
import { deleteInPages } from '../database/paging.js';
import { queryUploadsOfRecord } from '../database/queries.js';
import { getRecordRef } from '../database/references.js';

export async function removeFiles(media, mediaKeys) {
  if (!media) return;
  const fileKeys = uniq(mediaKeys).flatMap((mediaKey) => [mediaKey, getThumbnailKey(mediaKey)]);
  await Promise.all(fileKeys.map((fileKey) => media.remove(fileKey)));
}

/** Removes the files that `record` names, and those uploaded for it that it never came to name. */
export async function removeRecordMedia(media, collection, record) {
  const uploadsQuery = queryUploadsOfRecord(record.agencyId, collection, record.id);
  const uploadedKeys = (await readQuery(uploadsQuery)).map(({ mediaKey }) => mediaKey);
  await removeFiles(media, [...getMediaKeys(collection, record), ...uploadedKeys]);
  if (uploadedKeys.length > 0) await deleteInPages(uploadsQuery);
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
