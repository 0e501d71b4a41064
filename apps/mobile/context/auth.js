import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { stopNotifications } from '../lib/push/systemNotifications';
import { createSession } from '../lib/session/createSession';
import { useServices } from './services';
import { wipeAccountData } from './wipeAccountData';

const AuthContext = createContext(null);

/** Returns the state and actions of lib/session/createSession. Members sign out with useSignOut. */
export function useAuth() {
  return useContext(AuthContext);
}

export function AuthProvider({ children }) {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  const state = useStore(session.store);

  useEffect(() => {
    const subscription = session.start();
    return () => {
      subscription.then((unsubscribe) => unsubscribe());
    };
  }, [session]);

  // An effect, so that the sync engine has unmounted and cannot write behind the wipe.
  useEffect(() => {
    if (state.ending) wipeAccountData(state.ending).finally(session.finishSignOut);
  }, [session, state.ending]);

  // Android needs a connection to invalidate its push token, so each signed-out start repeats this.
  const isSignedOut = state.isLoaded && !state.user;
  useEffect(() => {
    if (isSignedOut)
      stopNotifications().catch((error) =>
        console.warn('Failed to invalidate the push token', error),
      );
  }, [isSignedOut]);

  const auth = useMemo(() => ({ ...state, ...session.actions }), [session, state]);
  return <AuthContext value={auth}>{children}</AuthContext>;
}
