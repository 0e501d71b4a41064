import { assertAdapters } from '@callboard/core/services';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './AppRoot';
import { createAuthClient } from './firebase/createAuthClient';
import { createFunctionCaller } from './firebase/createFunctionCaller';
import { createPushSettings } from './firebase/createPushSettings';
import { createFirebaseTransport } from './firebase/transport';
import { createApi } from './lib/api/createApi';
// Defines background tasks, which Android runs without rendering the app.
import './lib/push/tokenRevocation';

// AppFrame hides the splash screen, but its module is not evaluated before the first render.
preventAutoHideAsync();

/** Returns the root component. `firebase` comes from createFirebase; adapters.js describes the rest. */
export function createApp({ firebase, push = null, media = null }) {
  assertAdapters('device', { push, media });
  const services = {
    authClient: createAuthClient(firebase.auth),
    api: createApi(createFunctionCaller(firebase.functions)),
    createTransport: (identity) => createFirebaseTransport(firebase, identity),
    createPushSettings: (identity) => createPushSettings(firebase.firestore, identity),
    push,
    media,
  };
  return function App() {
    return <AppRoot services={services} />;
  };
}
