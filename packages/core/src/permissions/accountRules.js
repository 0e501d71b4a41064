import { can } from './can.js';
import { ACTIONS, AREAS, compareScopes, getGrantedScope, getScope } from './grants.js';

/** Whether `account` holds everything in `access`, which is `{ role, grants }`. */
export function canGrant(account, access) {
  if (access.role === 'admin' && account.role !== 'admin') return false;
  if (access.role === 'staff' && account.role === 'talent') return false;
  return AREAS.every((area) =>
    ACTIONS.every(
      (action) =>
        compareScopes(getScope(account, area, action), getGrantedScope(access, area, action)) >= 0,
    ),
  );
}

/** Whether `account` may change `targetAccount`. The last-admin check is separate: it needs a transaction. */
export function canManageAccount(account, targetAccount, action = 'edit') {
  if (!can(account, action, 'accounts', targetAccount)) return false;
  if (account.role === 'admin') return true;
  return targetAccount.id !== account.id && canGrant(account, targetAccount);
}
