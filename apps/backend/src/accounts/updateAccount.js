import { isActiveAdmin, isLastAdmin } from '@callboard/core/accounts';
import { grantsSchema, ROLES } from '@callboard/core/permissions';
import { idSchema } from '@callboard/core/records';
import { z } from 'zod';
import { requireActiveAccount, requireOpenAgency } from '../callables/authorization.js';
import { parseInput } from '../callables/createCallable.js';
import { createError } from '../callables/errors.js';
import { readDocument, readQuery, runTransaction } from '../database/documents.js';
import { queryActiveAdmins } from '../database/queries.js';
import { getAccountRef, getRecordRef } from '../database/references.js';
import { readManagedAccount, resolveAccess } from './access.js';
import { setPersonAccountState } from './accountStore.js';
import { syncAuthUser } from './authUsers.js';

const inputSchema = z.object({
  accountId: idSchema,
  role: z.enum(ROLES).optional(),
  grants: grantsSchema.optional(),
  state: z.enum(['active', 'disabled']).optional(),
});

function resolveChanges(
  callerAccount,
  account,
  { role = account.role, grants, state = account.state },
) {
  // A demoted account must not keep the grants of its former role.
  const currentGrants = role === account.role ? account.grants : undefined;
  return { ...resolveAccess(callerAccount, role, grants ?? currentGrants), state };
}

async function checkStateChange(transaction, { agencyId, personId, state }) {
  if (state === 'invited') throw createError('invite_not_accepted');
  const person = await readDocument(getRecordRef(agencyId, 'people', personId), transaction);
  if (person.deleted) throw createError('person_deleted');
}

export async function updateAccount({ caller, data }) {
  const { accountId, ...input } = parseInput(inputSchema, data);
  const { agencyId } = caller;
  await runTransaction(async (transaction) => {
    const callerAccount = await requireActiveAccount(caller, transaction);
    await requireOpenAgency(agencyId, transaction);
    const account = await readManagedAccount(transaction, callerAccount, accountId, 'edit');
    if (!account) throw createError('not_found');
    const changes = resolveChanges(callerAccount, account, input);

    if (isActiveAdmin(account) && !isActiveAdmin(changes)) {
      const admins = await readQuery(queryActiveAdmins(agencyId), transaction);
      if (isLastAdmin(account, admins)) throw createError('last_admin');
    }
    if (changes.state !== account.state) {
      await checkStateChange(transaction, account);
      setPersonAccountState(transaction, account, changes.state);
    }
    transaction.update(getAccountRef(agencyId, accountId), changes);
  });
  await syncAuthUser(agencyId, accountId);
}
