import { getAuth } from 'firebase-admin/auth';
import { readDocument } from '../database/documents.js';
import { getAccountRef } from '../database/references.js';

function ignoreMissingUser(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

/** Copies the stored account's role and state to Firebase Authentication. Idempotent. */
export async function syncAuthUser(agencyId, accountId) {
  const account = await readDocument(getAccountRef(agencyId, accountId));
  if (!account || account.state === 'invited') return;
  await Promise.all([
    getAuth().setCustomUserClaims(accountId, { agencyId, role: account.role }),
    getAuth().updateUser(accountId, { disabled: account.state === 'disabled' }),
  ]).catch(ignoreMissingUser);
}

export async function deleteAuthUser(userId) {
  await getAuth().deleteUser(userId).catch(ignoreMissingUser);
}
