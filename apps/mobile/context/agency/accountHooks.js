import { can } from '@callboard/core/permissions';
import { useCallback } from 'react';
import { useEngineValue } from './engineContext';

export function useAccount() {
  return useEngineValue((engine) => engine.getAccount());
}

export function useAgency() {
  return useEngineValue((engine) => engine.getAgency());
}

/** Returns `(action, collection, record?) => boolean` for the signed-in account. */
export function useCan() {
  const account = useAccount();
  return useCallback(
    (action, collection, record) => can(account, action, collection, record),
    [account],
  );
}
