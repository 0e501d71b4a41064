import { createStore } from 'zustand';
import { ServiceError } from '../api/ServiceError';
import { readStoredUser, writeStoredUser } from './storedUser';

const EXPIRED_NOTICE = 'You were signed out. Sign in again to continue. Unsent changes are kept.';

/**
 * Who is signed in. The store holds:
 * - `user`: `{ id, email, agencyId }` or null
 * - `ending`: `{ userId, agencyId, keepQueue }` while a sign-out wipes local data, until `finishSignOut`
 * - `notice`: why the last session ended, for the sign-in screen
 */
export function createSession({ authClient, api }) {
  const store = createStore(() => ({
    isLoaded: false,
    user: null,
    ending: null,
    notice: null,
    hasSignedOut: false,
  }));
  let isAuthenticating = false;

  async function setUser(user) {
    await writeStoredUser(user);
    store.setState({ user, notice: null });
  }

  function signOut({ notice = null, keepQueue = false } = {}) {
    const { user } = store.getState();
    if (user)
      store.setState({
        user: null,
        ending: { userId: user.id, agencyId: user.agencyId, keepQueue },
        notice,
        hasSignedOut: true,
      });
  }

  async function finishSignOut() {
    await Promise.allSettled([writeStoredUser(null), authClient.signOut()]);
    store.setState({ ending: null });
  }

  function handleAuthChange(userId) {
    const { user, ending } = store.getState();
    if (isAuthenticating || ending) return;
    if (user && user.id !== userId) {
      signOut({ notice: EXPIRED_NOTICE, keepQueue: true });
    } else if (userId && !user?.agencyId) {
      // On failure the current screen stays, and its form reports the cause when submitted.
      authClient.refreshUser().then(setUser, () => {});
    }
  }

  /** Loads the stored user, then follows the SDK. Resolves with the unsubscribe function. */
  async function start() {
    store.setState({ isLoaded: true, user: await readStoredUser() });
    return authClient.subscribe(handleAuthChange);
  }

  async function runAuthentication(authenticate) {
    isAuthenticating = true;
    try {
      await authenticate();
    } finally {
      isAuthenticating = false;
    }
  }

  /** Without `credentials`, the signed-in user enters the agency. */
  function enterAgency(credentials, requestMembership) {
    return runAuthentication(async () => {
      const user = credentials ? await authClient.signUp(credentials) : store.getState().user;
      if (user.agencyId) {
        await Promise.all([authClient.signOut(), setUser(null)]);
        throw new ServiceError(
          'email_in_use',
          'This e-mail already belongs to an agency. Sign in instead.',
        );
      }
      await setUser(user);
      await requestMembership();
      await setUser(await authClient.refreshUser());
    });
  }

  /** With `closesAgency`, the last admin closes the agency first. */
  function deleteAccount({ password, closesAgency }) {
    return runAuthentication(async () => {
      await authClient.reauthenticate(password);
      if (closesAgency) await api.agency.closeAgency();
      await api.accounts.deleteMyAccount();
      signOut({ notice: 'Your account has been deleted.' });
    });
  }

  const actions = {
    signIn: (credentials) =>
      runAuthentication(async () => setUser(await authClient.signIn(credentials))),
    createAgency: (agency, credentials) =>
      enterAgency(credentials, () => api.agency.createAgency(agency)),
    joinAgency: (invite, credentials) =>
      enterAgency(credentials, () => api.accounts.redeemInvite(invite)),
    signOut,
    deleteAccount,
  };

  return { store, actions, start, finishSignOut };
}
