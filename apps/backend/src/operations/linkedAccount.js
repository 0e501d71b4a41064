import { isLastAdmin } from '@callboard/core/accounts';
import { createRefusal } from '@callboard/core/operations';
import { canManageAccount } from '@callboard/core/permissions';
import { getErrorMessage } from '../callables/errorReasons.js';

export function affectsAccount({ collection, kind }) {
  return collection === 'people' && (kind === 'delete' || kind === 'restore');
}

function findLinkedAccount(accounts, personId) {
  return [...accounts.values()].find((account) => account.personId === personId);
}

/** Deleting a person follows the rules for disabling their account, or revoking their invite. */
export function checkLinkedAccount(accounts, callerAccount, { kind, recordId }) {
  const linked = findLinkedAccount(accounts, recordId);
  if (kind !== 'delete' || !linked || linked.state === 'disabled') return null;
  if (!canManageAccount(callerAccount, linked, linked.state === 'invited' ? 'delete' : 'edit')) {
    return createRefusal(
      'forbidden',
      'This person has an account or invite that you do not have permission to change',
    );
  }
  return isLastAdmin(linked, [...accounts.values()])
    ? createRefusal('last_admin', getErrorMessage('last_admin'))
    : null;
}

/** Updates `accounts` for a `person` who was just deleted or restored. Returns their account state. */
export function updateLinkedAccount(accounts, callerAccount, person) {
  const linked = findLinkedAccount(accounts, person.id);
  if (!linked) return null;
  const { disabledByDeletion, ...account } = linked;

  if (person.deleted && linked.state === 'invited') {
    accounts.delete(linked.id);
  } else if (person.deleted && linked.state === 'active') {
    accounts.set(linked.id, { ...account, state: 'disabled', disabledByDeletion: true });
  } else if (!person.deleted && disabledByDeletion) {
    const state = canManageAccount(callerAccount, linked) ? 'active' : 'disabled';
    accounts.set(linked.id, { ...account, state });
  }
  return accounts.get(linked.id)?.state ?? null;
}
