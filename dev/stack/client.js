import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { FIREBASE_OPTIONS } from './addresses.js';
import { connectEmulators } from './connectEmulators.js';

/** Connects the client SDK, signed in as `user` if one is given. The caller must `close()` it. */
export async function connectClientSdk(addresses, user) {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const firebase = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  connectEmulators(firebase, addresses);
  if (user) await signInWithEmailAndPassword(firebase.auth, user.email, user.password);

  return {
    ...firebase,
    callFunction: async (name, input) =>
      (await httpsCallable(firebase.functions, name)(input)).data,
    close: () => deleteApp(app),
  };
}
