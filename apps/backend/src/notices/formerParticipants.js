import { difference } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { readDocuments } from '../database/documents.js';
import { getEventCopyRef, getFormerParticipantsRef } from '../database/references.js';
import { pollUntil } from './pollUntil.js';

const TRIGGER_TIMEOUT_MS = 10_000;

export async function recordFormerParticipants({ agencyId, id, before, after }) {
  if (!before || !after) return;
  const removedIds = difference(before.participantIds, after.participantIds);
  if (removedIds.length === 0) return;
  await getFormerParticipantsRef(agencyId, id).set(
    { personIds: FieldValue.arrayUnion(...removedIds) },
    { merge: true },
  );
}

async function readFormerParticipantIds({ agencyId, id, participantIds }, personIds) {
  const [former, ...copies] = await readDocuments([
    getFormerParticipantsRef(agencyId, id),
    ...personIds.map((personId) => getEventCopyRef(agencyId, id, personId)),
  ]);
  // A released person keeps their entry. A removed one keeps their copy until the trigger has run.
  return personIds.filter(
    (personId, index) =>
      participantIds.includes(personId) || copies[index] || former?.personIds.includes(personId),
  );
}

/**
 * Returns those of `personIds` who are or were on `event`. A notice can arrive before the trigger
 * that records a removal, so this waits for the trigger before it leaves anyone out.
 */
export function filterFormerParticipants(event, personIds) {
  if (personIds.length === 0) return [];
  return pollUntil(
    () => readFormerParticipantIds(event, personIds),
    (formerIds) => formerIds.length === personIds.length,
    Date.now() + TRIGGER_TIMEOUT_MS,
  );
}
