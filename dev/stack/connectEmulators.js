import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

/** Must be called synchronously after `auth`, `firestore` and `functions` are initialised. */
export function connectEmulators({ auth, firestore, functions }, { host, ports, urls }) {
  connectAuthEmulator(auth, urls.auth, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
