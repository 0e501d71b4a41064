import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getStackEnvironment, PROJECT_ID } from '../stack/addresses.js';

/** Returns the Admin SDK's `{ auth, firestore }` for the emulators at `addresses`. */
export function connectAdminSdk(addresses) {
  // The Admin SDK takes emulator addresses only from the environment.
  Object.assign(process.env, getStackEnvironment(addresses));
  const app = initializeApp({ projectId: PROJECT_ID }, 'seed');
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
