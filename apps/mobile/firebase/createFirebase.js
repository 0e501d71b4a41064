import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { authPersistence } from './authPersistence';

/** Builds the SDK clients that createApp takes. `config` is a Firebase web app's configuration. */
export function createFirebase(config) {
  const app = initializeApp(config);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
