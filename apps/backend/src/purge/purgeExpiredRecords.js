import { DAY_MS, RETENTION_DAYS, WRITABLE_COLLECTIONS } from '@callboard/core/records';
import { decodeSnapshot } from '../database/documents.js';
import { readPages } from '../database/paging.js';
import { queryExpiredRecords } from '../database/queries.js';
import { getAgenciesRef } from '../database/references.js';
import { purgeClosedAgency } from './purgeClosedAgency.js';
import { purgeDiscardedUploads } from './purgeDiscardedUploads.js';
import { purgeRecords } from './purgeRecords.js';

async function purgeAgency(media, agencySnapshot, cutoff, onError) {
  const agencyId = agencySnapshot.id;
  const { closedAt } = decodeSnapshot(agencySnapshot);
  if (closedAt && closedAt <= cutoff) {
    await purgeClosedAgency(media, agencyId);
    return;
  }
  for (const collection of WRITABLE_COLLECTIONS) {
    const query = queryExpiredRecords(agencyId, collection, cutoff).select('deletedAt');
    for await (const snapshots of readPages(query)) {
      const refs = snapshots.map(({ ref }) => ref);
      await purgeRecords(media, { agencyId, collection, refs, cutoff }).catch(onError);
    }
  }
  await purgeDiscardedUploads(media, agencyId);
}

/** Removes what was deleted or closed RETENTION_DAYS ago. One failure does not stop the rest. */
export async function purgeExpiredRecords({ media }) {
  const cutoff = Date.now() - RETENTION_DAYS * DAY_MS;
  const errors = [];
  const onError = (error) => errors.push(error);
  for await (const snapshots of readPages(getAgenciesRef())) {
    for (const snapshot of snapshots)
      await purgeAgency(media, snapshot, cutoff, onError).catch(onError);
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `The purge failed in ${errors.length} of its steps`);
}
