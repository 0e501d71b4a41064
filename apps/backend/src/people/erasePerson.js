import { removeAttendee } from '@callboard/core/people';
import { withDefaults } from '@callboard/core/records';
import { deletePendingInvite, readAccountsOfPeople } from '../accounts/accountStore.js';
import { requireAdmin } from '../callables/authorization.js';
import { parseInput } from '../callables/createCallable.js';
import { createError } from '../callables/errors.js';
import { readDocuments, runTransaction, stampChanges } from '../database/documents.js';
import { writeInPages } from '../database/paging.js';
import { queryByPerson, queryImportedEvents } from '../database/queries.js';
import { getAccountRef, getAgencyRef, getRecordRef } from '../database/references.js';
import { personInputSchema } from './personInput.js';
import { removePersonData } from './removePersonData.js';

/** Soft-deletes the person and disables their account. The caller remains as an active admin. */
function deactivatePerson(caller, personId) {
  return runTransaction(async (transaction) => {
    const admin = await requireAdmin(caller, transaction);
    const { agencyId } = admin;
    if (admin.personId === personId) throw createError('erase_self');
    const personRef = getRecordRef(agencyId, 'people', personId);
    const [person, agency] = await readDocuments([personRef, getAgencyRef(agencyId)], transaction);
    if (!person) throw createError('not_found');

    const [account] = await readAccountsOfPeople(agencyId, [personId], transaction);
    const accountState = account && account.state !== 'invited' ? 'disabled' : null;
    if (accountState)
      transaction.update(getAccountRef(agencyId, account.id), { state: accountState });
    else if (account) deletePendingInvite(transaction, account);
    if (account?.id === agency.ownerUserId)
      transaction.update(getAgencyRef(agencyId), { ownerUserId: admin.id });
    transaction.update(
      personRef,
      stampChanges({ deleted: true, deletedAt: Date.now(), accountState }),
    );
    return person;
  });
}

function removeImportedAttendee(person) {
  const query = queryImportedEvents(person.agencyId).select('importUid', 'agencyNotes');
  return writeInPages(query, (batch, snapshot) => {
    const agencyNotes = removeAttendee(snapshot.get('agencyNotes'), person);
    if (agencyNotes === snapshot.get('agencyNotes')) return;
    // The precondition fails the call instead of overwriting a concurrent edit.
    batch.update(snapshot.ref, stampChanges({ agencyNotes }), {
      lastUpdateTime: snapshot.updateTime,
    });
  });
}

/** Devices cannot see a hard delete, so erased records stay blank until the purge removes them. */
async function writeBlankRecords(agencyId, personId) {
  const tombstone = { deleted: true, deletedAt: Date.now(), erased: true };
  await writeInPages(queryByPerson(agencyId, 'bookOuts', personId), (batch, { ref }) =>
    batch.update(ref, stampChanges({ ...tombstone, note: '' })),
  );
  await writeInPages(queryByPerson(agencyId, 'replies', personId), (batch, { ref }) =>
    batch.update(ref, stampChanges({ ...tombstone, location: '' })),
  );
  const blankPerson = withDefaults('people', { kind: 'other', fullName: '', accountState: null });
  await getRecordRef(agencyId, 'people', personId).update(
    stampChanges({ ...tombstone, ...blankPerson }),
  );
}

/** After a failure the person is still in Recently deleted, and the call can be repeated. */
export async function erasePerson({ caller, data, services }) {
  const { personId } = parseInput(personInputSchema, data);
  const person = await deactivatePerson(caller, personId);
  await removePersonData(services.media, person);
  await removeImportedAttendee(person);
  await writeBlankRecords(caller.agencyId, personId);
}
