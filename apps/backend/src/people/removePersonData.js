import { FieldValue } from 'firebase-admin/firestore';
import { readAccountsOfPeople } from '../accounts/accountStore.js';
import { deleteAccountData, deleteSignIn } from '../accounts/deleteUserData.js';
import { stampChanges } from '../database/documents.js';
import { writeInPages } from '../database/paging.js';
import { queryEventsOfPerson, queryLogsByRecipient } from '../database/queries.js';
import { getCollectionRef } from '../database/references.js';
import { removeRecordMedia } from '../media/removeMedia.js';
import { redactNotices } from '../notices/redactNotices.js';
import { deleteReaderDocuments } from '../sharing/fanOut.js';

// Each entry is removed with a field transform, which cannot overwrite a concurrent edit.

function removeParticipantEntries(agencyId, personId) {
  const changes = stampChanges({
    [`participants.${personId}`]: FieldValue.delete(),
    participantIds: FieldValue.arrayRemove(personId),
  });
  return writeInPages(queryEventsOfPerson(agencyId, personId).select('start'), (batch, { ref }) =>
    batch.update(ref, changes),
  );
}

function removeTemplateEntries(agencyId, personId) {
  const query = getCollectionRef(agencyId, 'templates').select('defaultParticipants');
  return writeInPages(query, (batch, snapshot) => {
    const entries = snapshot
      .get('defaultParticipants')
      .filter((entry) => entry?.personId === personId);
    if (entries.length === 0) return;
    batch.update(
      snapshot.ref,
      stampChanges({ defaultParticipants: FieldValue.arrayRemove(...entries) }),
    );
  });
}

function removeLogEntries(agencyId, personId) {
  return writeInPages(queryLogsByRecipient(agencyId, personId), (batch, snapshot) => {
    const entry = snapshot.get('recipients').find((recipient) => recipient.personId === personId);
    const changes = {
      recipients: FieldValue.arrayRemove(entry),
      recipientIds: FieldValue.arrayRemove(personId),
    };
    batch.update(snapshot.ref, stampChanges(changes));
  });
}

/** Removes a deleted person's account, copies, photos and entries in other records. Idempotent. */
export async function removePersonData(media, person) {
  const { agencyId, id: personId } = person;
  for (const account of await readAccountsOfPeople(agencyId, [personId])) {
    await deleteSignIn(account.id);
    await deleteAccountData(agencyId, account.id);
  }
  // Before the entries are removed, since it finds the person's events by them.
  await redactNotices(person);
  await removeParticipantEntries(agencyId, personId);
  await removeTemplateEntries(agencyId, personId);
  await removeLogEntries(agencyId, personId);
  await deleteReaderDocuments(agencyId, personId);
  await removeRecordMedia(media, 'people', person);
}
