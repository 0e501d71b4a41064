import { REFUSAL_MESSAGES } from '../operations/index.js';
import { getOrderedPhotoKeys } from '../people/index.js';
import { can } from '../permissions/index.js';
import { getMediaKeys, LIMITS } from '../records/index.js';

export const MEDIA_LIMITS = { people: LIMITS.photoCount, events: LIMITS.attachmentCount };

export const MEDIA_LIMIT_MESSAGES = {
  people: `A person can have at most ${LIMITS.photoCount} photos`,
  events: `An event can have at most ${LIMITS.attachmentCount} attachments`,
};

/** Returns the media keys of a person or event in display order. */
export function getOrderedMediaKeys(collection, record) {
  // Firestore does not keep the order of a map. File ids start with their creation time.
  return collection === 'people'
    ? getOrderedPhotoKeys(record)
    : getMediaKeys(collection, record).sort();
}

/** Returns the reason that `account` cannot add `upload` to `record`, or null. */
export function getUploadTargetError(account, { collection, mediaKey }, record) {
  if (!record) return REFUSAL_MESSAGES.not_found;
  if (record.deleted) return REFUSAL_MESSAGES.deleted;
  if (!can(account, 'edit', collection, record)) return REFUSAL_MESSAGES.forbidden;
  const otherKeys = getMediaKeys(collection, record).filter((key) => key !== mediaKey);
  return otherKeys.length >= MEDIA_LIMITS[collection] ? MEDIA_LIMIT_MESSAGES[collection] : null;
}

/** Returns the fields of `record` that change when `upload` is added. */
export function getValuesWithUpload(
  record,
  { id, collection, mediaKey, mime, sizeBytes, isCover },
) {
  if (collection === 'people') {
    return {
      photoKeys: [...new Set([...record.photoKeys, mediaKey])],
      ...(isCover && { coverPhotoKey: mediaKey }),
    };
  }
  const attachment = {
    id,
    ownerType: 'event',
    ownerId: record.id,
    storageKey: mediaKey,
    mime,
    sizeBytes,
  };
  return { attachments: { ...record.attachments, [id]: attachment } };
}

/** Returns the fields of `record` that change when `mediaKey` is removed. */
export function getValuesWithoutMedia(collection, record, mediaKey) {
  if (collection === 'people') {
    return {
      photoKeys: record.photoKeys.filter((key) => key !== mediaKey),
      ...(record.coverPhotoKey === mediaKey && { coverPhotoKey: null }),
    };
  }
  const remaining = Object.entries(record.attachments).filter(
    ([, { storageKey }]) => storageKey !== mediaKey,
  );
  return { attachments: Object.fromEntries(remaining) };
}
