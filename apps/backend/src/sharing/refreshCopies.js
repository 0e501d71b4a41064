// Triggers repeat and arrive out of order, so each refresh rereads its source in a transaction.
import { buildEventCopy, buildProfileCopy } from '@callboard/core/sharing';
import {
  encodeDocument,
  readDocument,
  readRecordsById,
  runTransaction,
} from '../database/documents.js';
import { getEventCopyRef, getRecordRef } from '../database/references.js';

// Well under Firestore's 10 MiB for a commit, since the last copy can add up to 1 MiB.
const COMMIT_BYTE_BUDGET = 3_000_000;

/** Returns the approximate number of bytes written. */
function writeCopy(transaction, ref, copy) {
  if (!copy) {
    transaction.delete(ref);
    return 0;
  }
  const data = encodeDocument(copy);
  transaction.set(ref, data);
  return Buffer.byteLength(JSON.stringify(data));
}

function readFieldDefs(transaction, agencyId, record) {
  return readRecordsById(agencyId, 'fieldDefs', Object.keys(record?.custom ?? {}), transaction);
}

/** Refreshes as many copies as fit in one commit, and returns the remaining `readerIds`. */
function commitEventCopies(agencyId, eventId, readerIds) {
  return runTransaction(async (transaction) => {
    const event = await readDocument(getRecordRef(agencyId, 'events', eventId), transaction);
    const [people, fieldDefs] = await Promise.all([
      readRecordsById(agencyId, 'people', event?.participantIds ?? [], transaction),
      readFieldDefs(transaction, agencyId, event),
    ]);
    let byteCount = 0;
    for (const [index, personId] of readerIds.entries()) {
      if (byteCount >= COMMIT_BYTE_BUDGET) return readerIds.slice(index);
      const copy = buildEventCopy({ event, personId, people, fieldDefs });
      byteCount += writeCopy(transaction, getEventCopyRef(agencyId, eventId, personId), copy);
    }
    return [];
  });
}

/** Writes or deletes the copy of the event for each of `readerIds`. */
export async function refreshEventCopies(agencyId, eventId, readerIds) {
  let remainingIds = readerIds;
  while (remainingIds.length > 0) {
    remainingIds = await commitEventCopies(agencyId, eventId, remainingIds);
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
