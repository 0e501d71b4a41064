import { can } from '@callboard/core/permissions';
import { readDocument } from '../database/documents.js';
import { getAccountRef, getAgencyRef, getRecordRef } from '../database/references.js';
import { createError } from './errors.js';

/** Returns the caller's account. The token's role is not used, because it outlives a demotion. */
export async function requireActiveAccount({ agencyId, userId }, transaction) {
  if (!agencyId) throw createError('no_agency');
  const account = await readDocument(getAccountRef(agencyId, userId), transaction);
  if (account?.state !== 'active') throw createError('account_disabled');
  return account;
}

export async function requireAdmin(caller, transaction) {
  const account = await requireActiveAccount(caller, transaction);
  if (account.role !== 'admin') throw createError('forbidden');
  return account;
}

export async function requireOpenAgency(agencyId, transaction) {
  const agency = await readDocument(getAgencyRef(agencyId), transaction);
  if (agency.closedAt) throw createError('agency_closed');
  return agency;
}

/** Returns the record if it is not deleted and `account` may perform `action` on it. */
export async function requireRecord(account, action, collection, recordId, transaction) {
  const record = await readDocument(
    getRecordRef(account.agencyId, collection, recordId),
    transaction,
  );
  if (!can(account, action, collection, record)) throw createError('forbidden');
  if (!record || record.deleted) throw createError('not_found');
  return record;
}
