import { getFirestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { deleteSignIn } from '../accounts/deleteUserData.js';
import { decodeSnapshot } from '../database/documents.js';
import { readPages } from '../database/paging.js';
import { getAgencyRef, getCollectionRef } from '../database/references.js';
import { removeRecordMedia } from '../media/removeMedia.js';

export async function purgeClosedAgency(media, agencyId) {
  for await (const snapshots of readPages(getCollectionRef(agencyId, 'accounts').select())) {
    // One at a time, because Authentication limits the rate of deletions.
    for (const { id } of snapshots) await deleteSignIn(id);
  }
  for (const collection of ['people', 'events']) {
    const removeMedia = (snapshot) =>
      removeRecordMedia(media, collection, decodeSnapshot(snapshot));
    for await (const snapshots of readPages(getCollectionRef(agencyId, collection))) {
      await pMap(snapshots, removeMedia, { concurrency: 8 });
    }
  }
  // The agency document is deleted last, so that the next run resumes an interrupted purge.
  const agencyRef = getAgencyRef(agencyId);
  for (const collectionRef of await agencyRef.listCollections()) {
    await getFirestore().recursiveDelete(collectionRef);
  }
  await agencyRef.delete();
}
