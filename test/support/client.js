import { randomUUID } from 'node:crypto';
import { FIREBASE_OPTIONS } from '@callboard/dev/stack/addresses';
import { connectEmulators } from '@callboard/dev/stack/connectEmulators';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { addresses } from './stack.js';

/** Connects the client SDK, signed in as `user` if one is given. The caller must `close()` it. */
export async function createClient(user, clientAddresses = addresses) {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const firebase = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  connectEmulators(firebase, clientAddresses);
  if (user) await signInWithEmailAndPassword(firebase.auth, user.email, user.password);

  return {
    ...firebase,
    callFunction: async (name, input) =>
      (await httpsCallable(firebase.functions, name)(input)).data,
    close: () => deleteApp(app),
  };
}
