import { deletePendingInvite, setPersonAccountState } from '../accounts/accountStore.js';
import { requireAdmin } from '../callables/authorization.js';
import { encodeDocument, readDocument, readQuery, runTransaction } from '../database/documents.js';
import { getAccountRef, getAgencyRef, getCollectionRef } from '../database/references.js';

/**
 * Starts the 30 days after which the agency is purged, and locks everyone else out. The caller stays
 * active, to export the data and delete their own account.
 */
export async function closeAgency({ caller }) {
  await runTransaction(async (transaction) => {
    const { agencyId } = await requireAdmin(caller, transaction);
    const agency = await readDocument(getAgencyRef(agencyId), transaction);
    if (agency.closedAt) return;

    for (const account of await readQuery(getCollectionRef(agencyId, 'accounts'), transaction)) {
      if (account.state === 'invited') {
        deletePendingInvite(transaction, account);
        setPersonAccountState(transaction, account, null);
      } else if (account.state === 'active' && account.id !== caller.userId) {
        transaction.update(getAccountRef(agencyId, account.id), { state: 'disabled' });
        setPersonAccountState(transaction, account, 'disabled');
      }
    }
    transaction.update(getAgencyRef(agencyId), encodeDocument({ closedAt: Date.now() }));
  });
}
