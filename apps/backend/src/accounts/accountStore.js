import { chunk } from 'es-toolkit';
import { readDocument, readQuery, runTransaction, stampChanges } from '../database/documents.js';
import { queryAccountsOfPeople } from '../database/queries.js';
import { getAccountRef, getInviteRef, getRecordRef } from '../database/references.js';

const MAX_IN_FILTER_VALUES = 30;

/** Lists the accounts and pending invites of `personIds`. */
export async function readAccountsOfPeople(agencyId, personIds, transaction) {
  const pages = await Promise.all(
    chunk(personIds, MAX_IN_FILTER_VALUES).map((ids) =>
      readQuery(queryAccountsOfPeople(agencyId, ids), transaction),
    ),
  );
  return pages.flat();
}

/** Mirrors an account's state on its person, for staff who may view people but not users. */
export function setPersonAccountState(transaction, { agencyId, personId }, accountState) {
  transaction.update(getRecordRef(agencyId, 'people', personId), stampChanges({ accountState }));
}

export function deletePendingInvite(transaction, { agencyId, id, personId }) {
  transaction.delete(getAccountRef(agencyId, id));
  transaction.delete(getInviteRef(agencyId, personId));
}

/** Mirrors a person's name on their account, for staff who may view users but not people. */
export function refreshAccountName(agencyId, personId) {
  return runTransaction(async (transaction) => {
    const person = await readDocument(getRecordRef(agencyId, 'people', personId), transaction);
    const [account] = await readAccountsOfPeople(agencyId, [personId], transaction);
    if (!person || !account || account.fullName === person.fullName) return;
    transaction.update(getAccountRef(agencyId, account.id), { fullName: person.fullName });
  });
}
