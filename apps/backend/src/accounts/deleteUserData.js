import { getFirestore } from 'firebase-admin/firestore';
import { stampChanges } from '../database/documents.js';
import { writeInPages } from '../database/paging.js';
import { queryLogsBySender } from '../database/queries.js';
import { getAccountRef, getInviteAttemptsRef, getMembershipRef } from '../database/references.js';
import { deleteAuthUser } from './authUsers.js';

const FORMER_MEMBER_NAME = 'A former member';

/** Deletes the sign-in and everything about `userId` that is stored outside an agency. */
export async function deleteSignIn(userId) {
  await getMembershipRef(userId).delete();
  await getInviteAttemptsRef(userId).delete();
  await deleteAuthUser(userId);
}

/** Deletes the account with its receipts and push tokens, and its name from the notices it sent. */
export async function deleteAccountData(agencyId, userId) {
  await writeInPages(queryLogsBySender(agencyId, userId), (batch, { ref }) =>
    batch.update(ref, stampChanges({ sentByName: FORMER_MEMBER_NAME })),
  );
  await getFirestore().recursiveDelete(getAccountRef(agencyId, userId));
}
