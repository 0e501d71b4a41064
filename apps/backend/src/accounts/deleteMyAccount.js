import { isLastAdmin } from '@callboard/core/accounts';
import { MINUTE_MS } from '@callboard/core/records';
import { createError } from '../callables/errors.js';
import { readDocument, readDocuments, readQuery, runTransaction } from '../database/documents.js';
import { queryActiveAdmins } from '../database/queries.js';
import { getAccountRef, getAgencyRef, getMembershipRef } from '../database/references.js';
import { deleteReaderDocuments } from '../sharing/fanOut.js';
import { setPersonAccountState } from './accountStore.js';
import { deleteAccountData, deleteSignIn } from './deleteUserData.js';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Returns the deleted account, or undefined if an earlier attempt already deleted it. */
function deleteAccountDocument(agencyId, userId) {
  return runTransaction(async (transaction) => {
    const accountRef = getAccountRef(agencyId, userId);
    const [account, agency] = await readDocuments(
      [accountRef, getAgencyRef(agencyId)],
      transaction,
    );
    if (!account) return undefined;
    const admins = await readQuery(queryActiveAdmins(agencyId), transaction);
    if (!agency.closedAt && isLastAdmin(account, admins)) {
      throw createError(
        'last_admin',
        'You are the only admin. Make someone else an admin, or close the agency first.',
      );
    }
    const successor = admins.find(({ id }) => id !== userId);
    if (agency.ownerUserId === userId && successor) {
      transaction.update(getAgencyRef(agencyId), { ownerUserId: successor.id });
    }
    setPersonAccountState(transaction, account, null);
    transaction.delete(accountRef);
    return account;
  });
}

/** Deletes the caller's sign-in and account. Their person record belongs to the agency and stays. */
export async function deleteMyAccount({ caller: { userId, signedInAt } }) {
  const isRecentSignIn = Date.now() - signedInAt <= MAX_SIGN_IN_AGE_MS;
  if (!isRecentSignIn) throw createError('recent_sign_in_required');

  const membership = await readDocument(getMembershipRef(userId));
  if (membership) {
    const account = await deleteAccountDocument(membership.agencyId, userId);
    if (account) await deleteReaderDocuments(membership.agencyId, account.personId);
    await deleteAccountData(membership.agencyId, userId);
  }
  // Last, so that the user can still sign in to retry after a failure above.
  await deleteSignIn(userId);
}
