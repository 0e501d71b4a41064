import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { cancelPushTokenRevocation, revokePushToken } from '../lib/push/tokenRevocation';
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
    if (state.ending) wipeAccountData(services.api, state.ending).finally(session.finishSignOut);
  }, [services, session, state.ending]);

  const { isLoaded } = state;
  const isMember = Boolean(state.user?.agencyId);
  useEffect(() => {
    if (!isLoaded) return;
    if (isMember) cancelPushTokenRevocation();
    else revokePushToken();
  }, [isLoaded, isMember]);

  const auth = useMemo(() => ({ ...state, ...session.actions }), [session, state]);
  return <AuthContext value={auth}>{children}</AuthContext>;
}
