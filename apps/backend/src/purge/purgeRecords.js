import pMap from 'p-map';
import { encodeDocument, readDocuments, runTransaction } from '../database/documents.js';
import { deleteInPages } from '../database/paging.js';
import { queryByEvent, queryByPerson, queryCopiesOfEvent } from '../database/queries.js';
import { getAgencyRef, getFormerParticipantsRef, getRecordRef } from '../database/references.js';
import { removeRecordMedia } from '../media/removeMedia.js';
import { removePersonData } from '../people/removePersonData.js';

async function deleteEventDependents(media, event) {
  const { agencyId, id } = event;
  await Promise.all([
    ...['notificationLogs', 'noticeLocks', 'updates', 'replies'].map((collection) =>
      deleteInPages(queryByEvent(agencyId, collection, id)),
    ),
    deleteInPages(queryCopiesOfEvent(agencyId, id)),
    getFormerParticipantsRef(agencyId, id).delete(),
  ]);
  await removeRecordMedia(media, 'events', event);
}

async function deletePersonDependents(media, person) {
  await removePersonData(media, person);
  await deleteInPages(queryByPerson(person.agencyId, 'bookOuts', person.id));
  await deleteInPages(queryByPerson(person.agencyId, 'replies', person.id));
}

/**
 * Returns the records at `refs` that are still expired, marked `erased` so that they can no longer
 * be restored. Also advances `purgedThrough`, which tells a device with an older cursor to reload.
 */
function markErased(agencyId, collection, refs, cutoff) {
  return runTransaction(async (transaction) => {
    const [agency, ...records] = await readDocuments(
      [getAgencyRef(agencyId), ...refs],
      transaction,
    );
    const expiredRecords = records.filter(
      (record) => record?.deleted && record.deletedAt <= cutoff,
    );
    if (expiredRecords.length === 0) return [];

    for (const { id, revision } of expiredRecords) {
      // `updatedAt` stays, so that devices do not download a record that is about to disappear.
      transaction.update(getRecordRef(agencyId, collection, id), {
        erased: true,
        revision: revision + 1,
      });
    }
    const purgedThrough = Math.max(
      agency.purgedThrough ?? 0,
      ...expiredRecords.map(({ deletedAt }) => deletedAt),
    );
    transaction.update(getAgencyRef(agencyId), encodeDocument({ purgedThrough }));
    return expiredRecords;
  });
}

/** Each record is deleted after its dependents, so that the next run resumes an interrupted purge. */
export async function purgeRecords(media, { agencyId, collection, refs, cutoff }) {
  async function purgeRecord(record) {
    if (collection === 'events') await deleteEventDependents(media, record);
    if (collection === 'people') await deletePersonDependents(media, record);
    await getRecordRef(agencyId, collection, record.id).delete();
  }

  const records = await markErased(agencyId, collection, refs, cutoff);
  await pMap(records, purgeRecord, { concurrency: 8, stopOnError: false });
}
