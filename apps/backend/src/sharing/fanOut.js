import { receivesCopies } from '@callboard/core/sharing';
import { groupBy } from 'es-toolkit';
import pMap from 'p-map';
import { decodeSnapshot, readRecordsById } from '../database/documents.js';
import { deleteInPages, readPages } from '../database/paging.js';
import { queryByPerson, queryEventCopies, queryEventsOfPerson } from '../database/queries.js';
import { getCollectionRef, getRecordRef } from '../database/references.js';
import { refreshEventCopies, refreshProfileCopy } from './refreshCopies.js';

const CONCURRENCY = { concurrency: 16 };

/** Returns those of `personIds` for whom copies are kept. */
export async function findReaderIds(agencyId, personIds) {
  const people = await readRecordsById(agencyId, 'people', personIds);
  return [...people.values()].filter(receivesCopies).map(({ id }) => id);
}

/** Refreshes the copies that `personId` reads, for events that start at or after `earliestStart`. */
export async function refreshCopiesForReader(agencyId, personId, earliestStart) {
  await refreshProfileCopy(agencyId, personId);
  const query = queryEventsOfPerson(agencyId, personId, earliestStart).select('start');
  for await (const snapshots of readPages(query)) {
    await pMap(snapshots, ({ id }) => refreshEventCopies(agencyId, id, [personId]), CONCURRENCY);
  }
}

/** Refreshes everyone's copies of the events that `personId` is on. */
export async function refreshCopiesNamingPerson(agencyId, personId) {
  const query = queryEventsOfPerson(agencyId, personId).select('id', 'start', 'participantIds');
  for await (const snapshots of readPages(query)) {
    const events = snapshots.map(decodeSnapshot);
    const personIds = events.flatMap((event) => event.participantIds);
    const readerIds = new Set(await findReaderIds(agencyId, personIds));
    const refreshEvent = ({ id, participantIds }) =>
      refreshEventCopies(
        agencyId,
        id,
        participantIds.filter((participantId) => readerIds.has(participantId)),
      );
    await pMap(events, refreshEvent, CONCURRENCY);
  }
}

export async function refreshEventCopiesWithField(agencyId, fieldId) {
  for await (const snapshots of readPages(
    queryEventCopies(agencyId).select('id', 'start', 'personId'),
  )) {
    const copiesByEventId = groupBy(snapshots.map(decodeSnapshot), ({ id }) => id);
    const events = await readRecordsById(agencyId, 'events', Object.keys(copiesByEventId));
    const getReaderIds = (eventId) => copiesByEventId[eventId].map(({ personId }) => personId);
    await pMap(
      [...events.values()].filter(({ custom }) => custom[fieldId] !== undefined),
      ({ id }) => refreshEventCopies(agencyId, id, getReaderIds(id)),
      CONCURRENCY,
    );
  }
}

export async function refreshAllProfileCopies(agencyId) {
  for await (const snapshots of readPages(getCollectionRef(agencyId, 'profiles').select())) {
    await pMap(snapshots, ({ id }) => refreshProfileCopy(agencyId, id), CONCURRENCY);
  }
}

/** Deletes every document that exists only for `personId` to read. */
export async function deleteReaderDocuments(agencyId, personId) {
  await getRecordRef(agencyId, 'profiles', personId).delete();
  await deleteInPages(queryByPerson(agencyId, 'participants', personId));
  await deleteInPages(queryByPerson(agencyId, 'updates', personId));
}
