export function isActiveAdmin(account) {
  return account.role === 'admin' && account.state === 'active';
}

/** `accounts` must include every active admin, read in the transaction that makes the change. */
export function isLastAdmin(account, accounts) {
  return (
    isActiveAdmin(account) &&
    !accounts.some((other) => other.id !== account.id && isActiveAdmin(other))
  );
}
