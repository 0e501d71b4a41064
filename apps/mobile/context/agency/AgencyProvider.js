import { createSyncEngine } from '@callboard/sync';
import { useEffect, useMemo } from 'react';
import { createId } from '../../lib/createId';
import { storage } from '../../lib/storage';
import { createStorageTabs } from '../../lib/storageTabs';
import { useServices } from '../services';
import { EngineContext } from './engineContext';
import { runEngine } from './engineLifecycle';

/** Renders `children` at once. `useAccount()` is null until the account has been read. */
export function AgencyProvider({ userId, agencyId, children }) {
  const { createTransport } = useServices();
  const engine = useMemo(
    () =>
      createSyncEngine({
        userId,
        agencyId,
        storage,
        tabs: createStorageTabs(`sync/${userId}`),
        transport: createTransport({ userId, agencyId }),
        createId,
        onError: (error) => console.warn('Sync fault, retrying:', error),
      }),
    [userId, agencyId, createTransport],
  );
  useEffect(() => runEngine(engine, userId), [engine, userId]);

  return <EngineContext value={engine}>{children}</EngineContext>;
}
