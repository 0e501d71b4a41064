// Triggers repeat and arrive out of order, so each refresh rereads its source in a transaction.
import { buildEventCopy, buildProfileCopy } from '@callboard/core/sharing';
import { chunk } from 'es-toolkit';
import {
  encodeDocument,
  readDocument,
  readRecordsById,
  runTransaction,
} from '../database/documents.js';
import { getEventCopyRef, getRecordRef } from '../database/references.js';

// Keeps a commit under Firestore's 10 MiB even for an event at every limit.
const COPIES_PER_TRANSACTION = 25;

function writeCopy(transaction, ref, copy) {
  if (copy) transaction.set(ref, encodeDocument(copy));
  else transaction.delete(ref);
}

function readFieldDefs(transaction, agencyId, record) {
  return readRecordsById(agencyId, 'fieldDefs', Object.keys(record?.custom ?? {}), transaction);
}

/** Writes or deletes the copy of the event for each of `readerIds`. */
export async function refreshEventCopies(agencyId, eventId, readerIds) {
  for (const personIds of chunk(readerIds, COPIES_PER_TRANSACTION)) {
    await runTransaction(async (transaction) => {
      const event = await readDocument(getRecordRef(agencyId, 'events', eventId), transaction);
      const [people, fieldDefs] = await Promise.all([
        readRecordsById(agencyId, 'people', event?.participantIds ?? [], transaction),
        readFieldDefs(transaction, agencyId, event),
      ]);
      for (const personId of personIds) {
        const copy = buildEventCopy({ event, personId, people, fieldDefs });
        writeCopy(transaction, getEventCopyRef(agencyId, eventId, personId), copy);
      }
    });
  }
}

export function refreshProfileCopy(agencyId, personId) {
  return runTransaction(async (transaction) => {
    const person = await readDocument(getRecordRef(agencyId, 'people', personId), transaction);
    const fieldDefs = await readFieldDefs(transaction, agencyId, person);
    writeCopy(
      transaction,
      getRecordRef(agencyId, 'profiles', personId),
      buildProfileCopy({ person, fieldDefs }),
    );
  });
}
