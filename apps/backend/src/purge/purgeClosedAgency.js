import { getMediaKeys, MEDIA_COLLECTIONS } from '@callboard/core/records';
import { getFirestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { deleteSignIn } from '../accounts/deleteUserData.js';
import { decodeSnapshot } from '../database/documents.js';
import { readPages } from '../database/paging.js';
import { getAgencyRef, getCollectionRef } from '../database/references.js';
import { removeFiles } from '../media/removeMedia.js';

async function removeCollectionFiles(media, collectionRef, getKeys) {
  const removeDocumentFiles = (snapshot) => removeFiles(media, getKeys(decodeSnapshot(snapshot)));
  for await (const snapshots of readPages(collectionRef)) {
    await pMap(snapshots, removeDocumentFiles, { concurrency: 8 });
  }
}

export async function purgeClosedAgency(media, agencyId) {
  for await (const snapshots of readPages(getCollectionRef(agencyId, 'accounts').select())) {
    // One at a time, because Authentication limits the rate of deletions.
    for (const { id } of snapshots) await deleteSignIn(id);
  }
  for (const collection of MEDIA_COLLECTIONS) {
    await removeCollectionFiles(media, getCollectionRef(agencyId, collection), (record) =>
      getMediaKeys(collection, record),
    );
  }
  await removeCollectionFiles(media, getCollectionRef(agencyId, 'uploads'), ({ mediaKey }) => [
    mediaKey,
  ]);
  // The agency document is deleted last, so that the next run resumes an interrupted purge.
  const agencyRef = getAgencyRef(agencyId);
  for (const collectionRef of await agencyRef.listCollections()) {
    await getFirestore().recursiveDelete(collectionRef);
  }
  await agencyRef.delete();
}
