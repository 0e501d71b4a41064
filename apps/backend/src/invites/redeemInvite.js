import { inviteCodeSchema } from '@callboard/core/invites';
import { DAY_MS, LIMITS } from '@callboard/core/records';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { deletePendingInvite, setPersonAccountState } from '../accounts/accountStore.js';
import { syncAuthUser } from '../accounts/authUsers.js';
import { parseInput } from '../callables/createCallable.js';
import { createError } from '../callables/errors.js';
import { readDocument, runTransaction } from '../database/documents.js';
import { getAccountRef, getMembershipRef } from '../database/references.js';
import { refreshCopiesForReader } from '../sharing/fanOut.js';
import { findInviteRef } from './findInvite.js';
import { hashInviteCode } from './inviteCodes.js';

const inputSchema = z.object({ code: inviteCodeSchema });

async function readPendingAccount(transaction, caller, inviteRef, codeHash) {
  // Reread, because the code may have been used or replaced since the query.
  const invite = inviteRef && (await readDocument(inviteRef, transaction));
  if (invite?.codeHash !== codeHash) throw createError('invite_invalid');
  const account = await readDocument(getAccountRef(invite.agencyId, invite.accountId), transaction);
  if (account.expiresAt <= Date.now()) throw createError('invite_expired');
  if (account.email && account.email !== caller.email) throw createError('invite_email_mismatch');
  return account;
}

function activateAccount(transaction, { userId, email }, pendingAccount, inviteCodeHash) {
  const { agencyId } = pendingAccount;
  deletePendingInvite(transaction, pendingAccount);
  setPersonAccountState(transaction, pendingAccount, 'active');
  transaction.create(getMembershipRef(userId), { agencyId, inviteCodeHash });
  transaction.create(getAccountRef(agencyId, userId), {
    ...pick(pendingAccount, ['agencyId', 'personId', 'fullName', 'role', 'grants', 'invitedBy']),
    id: userId,
    email,
    state: 'active',
  });
}

/** Idempotent: the user who redeemed a code gets the same result from it again. */
export async function redeemInvite({ caller, data }) {
  const codeHash = hashInviteCode(parseInput(inputSchema, data).code);
  const inviteRef = await findInviteRef(caller.userId, codeHash);

  const agencyId = await runTransaction(async (transaction) => {
    const membership = await readDocument(getMembershipRef(caller.userId), transaction);
    if (membership?.inviteCodeHash === codeHash) return membership.agencyId;
    if (membership) throw createError('already_member');
    const pendingAccount = await readPendingAccount(transaction, caller, inviteRef, codeHash);
    activateAccount(transaction, caller, pendingAccount, codeHash);
    return pendingAccount.agencyId;
  });

  await syncAuthUser(agencyId, caller.userId);
  // Only what the first screen shows. The trigger on the person fills in the history.
  const { personId } = await readDocument(getAccountRef(agencyId, caller.userId));
  await refreshCopiesForReader(agencyId, personId, Date.now() - LIMITS.eventDays * DAY_MS);
  return { agencyId };
}
