import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { toAuthError } from './authErrors';

async function readUser(firebaseUser, forceRefresh = false) {
  const { claims } = await firebaseUser.getIdTokenResult(forceRefresh);
  return { id: firebaseUser.uid, email: firebaseUser.email, agencyId: claims.agencyId ?? null };
}

function withAuthErrors(method) {
  return (...methodArguments) =>
    method(...methodArguments).catch((error) => {
      throw toAuthError(error);
    });
}

/** Firebase Authentication in the app's terms. A user is `{ id, email, agencyId }`. */
export function createAuthClient(auth) {
  async function signIn({ email, password }) {
    return readUser((await signInWithEmailAndPassword(auth, email, password)).user);
  }

  /** Signs in instead if these credentials exist, so an interrupted sign-up can be repeated. */
  async function signUp({ email, password }) {
    try {
      return await readUser((await createUserWithEmailAndPassword(auth, email, password)).user);
    } catch (signUpError) {
      if (signUpError.code !== 'auth/email-already-in-use') throw signUpError;
      return signIn({ email, password }).catch((signInError) => {
        throw toAuthError(signInError).reason === 'wrong_credentials' ? signUpError : signInError;
      });
    }
  }

  async function sendPasswordReset(email) {
    try {
      await sendPasswordResetEmail(auth, email);
    } catch (error) {
      // An unknown address must look the same as a known one.
      if (error.code !== 'auth/user-not-found') throw error;
    }
  }

  async function reauthenticate(password) {
    const { currentUser } = auth;
    await reauthenticateWithCredential(
      currentUser,
      EmailAuthProvider.credential(currentUser.email, password),
    );
  }

  return {
    /** Calls `listener` with the signed-in user's id, or null. Returns the unsubscribe function. */
    subscribe: (listener) =>
      onAuthStateChanged(auth, (firebaseUser) => listener(firebaseUser?.uid ?? null)),
    signIn: withAuthErrors(signIn),
    signUp: withAuthErrors(signUp),
    signOut: withAuthErrors(() => signOut(auth)),
    refreshUser: withAuthErrors(() => readUser(auth.currentUser, true)),
    reauthenticate: withAuthErrors(reauthenticate),
    sendPasswordReset: withAuthErrors(sendPasswordReset),
  };
}
