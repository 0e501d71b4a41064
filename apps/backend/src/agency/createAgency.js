import { randomUUID } from 'node:crypto';
import { newAgencySchema } from '@callboard/core/accounts';
import { buildRecord } from '@callboard/core/operations';
import { getDefaultGrants } from '@callboard/core/permissions';
import {
  AGENCY_FORMAT_VERSION,
  DEFAULT_EVENT_TYPES,
  emailSchema,
  withDefaults,
} from '@callboard/core/records';
import { syncAuthUser } from '../accounts/authUsers.js';
import { parseInput } from '../callables/createCallable.js';
import { createError } from '../callables/errors.js';
import { encodeDocument, readDocument, runTransaction } from '../database/documents.js';
import {
  getAccountRef,
  getAgencyRef,
  getMembershipRef,
  getRecordRef,
} from '../database/references.js';

function writeNewAgency(transaction, { userId, email }, { agencyName, fullName }) {
  const agencyId = randomUUID();
  const personId = randomUUID();
  const now = Date.now();

  function createRecord(collection, recordId, values, serverFields) {
    const record = buildRecord(collection, recordId, withDefaults(collection, values), {
      agencyId,
      userId,
      now,
    });
    transaction.create(
      getRecordRef(agencyId, collection, recordId),
      encodeDocument({ ...record, ...serverFields }),
    );
  }

  transaction.create(getMembershipRef(userId), { agencyId, inviteCodeHash: null });
  transaction.create(
    getAgencyRef(agencyId),
    encodeDocument({
      id: agencyId,
      name: agencyName,
      createdAt: now,
      ownerUserId: userId,
      formatVersion: AGENCY_FORMAT_VERSION,
      purgedThrough: null,
      closedAt: null,
    }),
  );
  transaction.create(getAccountRef(agencyId, userId), {
    id: userId,
    agencyId,
    personId,
    fullName,
    email,
    role: 'admin',
    state: 'active',
    grants: getDefaultGrants('admin'),
    invitedBy: null,
  });
  // Authentication accepts addresses, such as a@b, that would make the person record invalid.
  const personEmail = emailSchema.safeParse(email).data ?? null;
  createRecord(
    'people',
    personId,
    { kind: 'staff', fullName, email: personEmail },
    { accountState: 'active' },
  );
  for (const { id, ...values } of DEFAULT_EVENT_TYPES) createRecord('eventTypes', id, values);
  return agencyId;
}

/** Idempotent: a repeated call returns the agency that the caller already created. */
export async function createAgency({ caller, data }) {
  const input = parseInput(newAgencySchema, data);
  const agencyId = await runTransaction(async (transaction) => {
    const membership = await readDocument(getMembershipRef(caller.userId), transaction);
    if (!membership) return writeNewAgency(transaction, caller, input);
    if (membership.inviteCodeHash) throw createError('already_member');
    return membership.agencyId;
  });
  await syncAuthUser(agencyId, caller.userId);
  return { agencyId };
}
