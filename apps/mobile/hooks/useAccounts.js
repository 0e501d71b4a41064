import { ROLES } from '@callboard/core/permissions';
import { containsAllTerms, foldText, getSearchTerms } from '@callboard/core/text';
import { useMemo } from 'react';
import { useAccount, useRecords } from '../context/agency';

/** The accounts that the user may view and that match `query`, by role and then by name. */
export function useAccounts(query = '') {
  const ownAccount = useAccount();
  const accounts = useRecords('accounts');

  const entries = useMemo(
    () =>
      [ownAccount, ...accounts.filter(({ id }) => id !== ownAccount.id)]
        .map((account) => ({
          account,
          roleIndex: ROLES.indexOf(account.role),
          searchText: foldText(`${account.fullName} ${account.sentTo ?? account.email}`),
        }))
        .sort(
          (first, second) =>
            first.roleIndex - second.roleIndex || (first.searchText < second.searchText ? -1 : 1),
        ),
    [ownAccount, accounts],
  );

  return useMemo(() => {
    const terms = getSearchTerms(query);
    return entries
      .filter(({ searchText }) => containsAllTerms(searchText, terms))
      .map(({ account }) => account);
  }, [entries, query]);
}
