import {
  canGrant,
  canManageAccount,
  getDefaultGrants,
  normalizeGrants,
} from '@callboard/core/permissions';
import { createError } from '../callables/errors.js';
import { readDocument } from '../database/documents.js';
import { getAccountRef } from '../database/references.js';

/** Returns the `{ role, grants }` to store, or throws if `callerAccount` holds less than that. */
export function resolveAccess(callerAccount, role, requestedGrants) {
  const usesDefaults = role === 'admin' || requestedGrants === undefined;
  const access = {
    role,
    grants: normalizeGrants(usesDefaults ? getDefaultGrants(role) : requestedGrants),
  };
  if (!canGrant(callerAccount, access)) throw createError('exceeds_own_rights');
  return access;
}

/** Returns the account, or undefined if it is missing. Throws if the caller may not manage it. */
export async function readManagedAccount(transaction, callerAccount, accountId, action) {
  const account = await readDocument(getAccountRef(callerAccount.agencyId, accountId), transaction);
  if (account && !canManageAccount(callerAccount, account, action)) throw createError('forbidden');
  return account;
}
