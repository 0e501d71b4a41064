import {
  formatInviteCode,
  INVITE_VALIDITY_DAYS,
  inviteAddressSchema,
} from '@callboard/core/invites';
import { can, canManageAccount, grantsSchema, ROLES } from '@callboard/core/permissions';
import { DAY_MS, idSchema } from '@callboard/core/records';
import { z } from 'zod';
import { readManagedAccount, resolveAccess } from '../accounts/access.js';
import {
  deletePendingInvite,
  readAccountsOfPeople,
  setPersonAccountState,
} from '../accounts/accountStore.js';
import {
  requireActiveAccount,
  requireOpenAgency,
  requireRecord,
} from '../callables/authorization.js';
import { parseInput } from '../callables/createCallable.js';
import { createError } from '../callables/errors.js';
import { encodeDocument, runTransaction } from '../database/documents.js';
import { getAccountRef, getInviteRef } from '../database/references.js';
import { deliverInvite } from './deliverInvite.js';
import { generateInviteCode, hashInviteCode } from './inviteCodes.js';

const inviteeSchema = z.object({
  personId: idSchema,
  role: z.enum(ROLES),
  grants: grantsSchema.optional(),
});
const accountInputSchema = z.object({ accountId: idSchema });

/**
 * Stores the pending account that `prepareAccount(transaction, callerAccount)` returns with a new
 * code, which replaces any earlier one, and then sends the code.
 */
async function issueInvite({ caller, services }, prepareAccount) {
  const { agencyId } = caller;
  const canonicalCode = generateInviteCode();
  const expiresAt = Date.now() + INVITE_VALIDITY_DAYS * DAY_MS;

  const invite = await runTransaction(async (transaction) => {
    const callerAccount = await requireActiveAccount(caller, transaction);
    if (!can(callerAccount, 'create', 'accounts')) throw createError('forbidden');
    const agency = await requireOpenAgency(agencyId, transaction);
    const account = await prepareAccount(transaction, callerAccount);
    transaction.set(getAccountRef(agencyId, account.id), encodeDocument({ ...account, expiresAt }));
    transaction.set(getInviteRef(agencyId, account.personId), {
      agencyId,
      accountId: account.id,
      codeHash: hashInviteCode(canonicalCode),
    });
    return { account, agency, code: formatInviteCode(canonicalCode) };
  });

  const delivery = await deliverInvite(services, invite);
  return { accountId: invite.account.id, code: invite.code, expiresAt, delivery };
}

export function inviteUser(request) {
  const { personId, role, grants } = parseInput(inviteeSchema, request.data);
  const { channel, to } = parseInput(inviteAddressSchema, request.data);
  const { agencyId, userId } = request.caller;

  return issueInvite(request, async (transaction, callerAccount) => {
    const access = resolveAccess(callerAccount, role, grants);
    const person = await requireRecord(callerAccount, 'view', 'people', personId, transaction);
    const [existing] = await readAccountsOfPeople(agencyId, [personId], transaction);
    if (existing && existing.state !== 'invited') throw createError('already_has_account');
    if (existing && !canManageAccount(callerAccount, existing, 'create'))
      throw createError('forbidden');

    setPersonAccountState(transaction, { agencyId, personId }, 'invited');
    return {
      id: `invite_${personId}`,
      agencyId,
      personId,
      fullName: person.fullName,
      email: channel === 'mail' ? to : '',
      ...access,
      state: 'invited',
      invitedBy: userId,
      channel,
      sentTo: to,
    };
  });
}

export function resendInvite(request) {
  const { accountId } = parseInput(accountInputSchema, request.data);
  return issueInvite(request, async (transaction, callerAccount) => {
    const account = await readManagedAccount(transaction, callerAccount, accountId, 'create');
    if (account?.state !== 'invited') throw createError('invite_not_pending');
    return account;
  });
}

export async function revokeInvite({ caller, data }) {
  const { accountId } = parseInput(accountInputSchema, data);
  await runTransaction(async (transaction) => {
    const callerAccount = await requireActiveAccount(caller, transaction);
    const account = await readManagedAccount(transaction, callerAccount, accountId, 'delete');
    if (account?.state !== 'invited') throw createError('invite_not_pending');
    deletePendingInvite(transaction, account);
    setPersonAccountState(transaction, account, null);
  });
}
