export const MEDIA_COLLECTIONS = ['people', 'events'];

export function createMediaKey({ agencyId, recordId, fileId, mime }) {
  return `${agencyId}/${recordId}/${fileId}.${mime === 'image/png' ? 'png' : 'jpg'}`;
}

export function parseMediaKey(mediaKey) {
  const [agencyId, recordId] = mediaKey.split('/');
  return { agencyId, recordId };
}

export function getThumbnailKey(mediaKey) {
  return mediaKey.replace(/\.(jpg|png)$/, '.thumb.$1');
}

export function getMediaKeys(collection, record) {
  if (collection === 'people') return record.photoKeys;
  if (collection === 'events')
    return Object.values(record.attachments).map(({ storageKey }) => storageKey);
  return [];
}

export function hasForeignMediaKey(collection, record) {
  const prefix = `${record.agencyId}/${record.id}/`;
  const mediaKeys = [...getMediaKeys(collection, record), record.coverPhotoKey].filter(Boolean);
  return mediaKeys.some((mediaKey) => !mediaKey.startsWith(prefix));
}
