import { getMediaKeys, HOUR_MS, MEDIA_COLLECTIONS, parseMediaKey } from '@callboard/core/records';
import pMap from 'p-map';
import { readDocument } from '../database/documents.js';
import { readPages } from '../database/paging.js';
import { queryExpiredRecords } from '../database/queries.js';
import { getRecordRef } from '../database/references.js';
import { removeFiles } from '../media/removeMedia.js';

// A file or an operation can still be in flight when its device discards it.
const GRACE_PERIOD_MS = HOUR_MS;

async function isAttached(mediaKey) {
  const { agencyId, recordId } = parseMediaKey(mediaKey);
  for (const collection of MEDIA_COLLECTIONS) {
    const record = await readDocument(getRecordRef(agencyId, collection, recordId));
    if (record && getMediaKeys(collection, record).includes(mediaKey)) return true;
  }
  return false;
}

export async function purgeDiscardedUploads(media, agencyId) {
  async function purgeUpload(snapshot) {
    const mediaKey = snapshot.get('mediaKey');
    if (!(await isAttached(mediaKey))) await removeFiles(media, [mediaKey]);
    await snapshot.ref.delete();
  }

  const query = queryExpiredRecords(agencyId, 'uploads', Date.now() - GRACE_PERIOD_MS);
  for await (const snapshots of readPages(query)) {
    await pMap(snapshots, purgeUpload, { concurrency: 8, stopOnError: false });
  }
}
