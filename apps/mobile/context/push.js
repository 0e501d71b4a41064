import { withTimeout } from '@callboard/core/timeout';
import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { usePreference } from './preferences';
import { useServices } from './services';

const UNREGISTER_TIMEOUT_MS = 3000;

const PushContext = createContext(null);

const logPushError = (error) => console.warn('Push registration is unavailable', error);

/** Returns `{ isEnabled, setEnabled, unregisterDevice }`. */
export function usePush() {
  return useContext(PushContext);
}

export function PushProvider({ userId, agencyId, children }) {
  const { push, createPushSettings } = useServices();
  const settings = useMemo(
    () => createPushSettings({ userId, agencyId }),
    [createPushSettings, userId, agencyId],
  );
  // The last value from the server, for an offline start.
  const [isEnabled, cacheEnabled] = usePreference('notificationsEnabled', true);
  const tokenRef = useRef(null);

  useEffect(() => settings.watchEnabled(cacheEnabled, logPushError), [settings, cacheEnabled]);

  useEffect(() => {
    async function registerDevice() {
      tokenRef.current = await push.register();
      if (tokenRef.current) await settings.addToken(tokenRef.current);
    }
    if (push) registerDevice().catch(logPushError);
  }, [push, settings]);

  const contextValue = useMemo(() => {
    /** Never rejects, and resolves after a timeout while offline. */
    async function unregisterDevice() {
      if (!tokenRef.current) return;
      await withTimeout(settings.removeToken(tokenRef.current), UNREGISTER_TIMEOUT_MS).catch(
        logPushError,
      );
    }
    return { isEnabled, setEnabled: settings.setEnabled, unregisterDevice };
  }, [isEnabled, settings]);

  return <PushContext value={contextValue}>{children}</PushContext>;
}
