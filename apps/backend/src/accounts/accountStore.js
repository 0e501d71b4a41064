import { chunk } from 'es-toolkit';
import { readQuery, stampChanges } from '../database/documents.js';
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
