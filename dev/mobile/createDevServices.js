import { BASE_PORTS, FIREBASE_OPTIONS, getAddresses } from '@callboard/dev/stack/addresses';
import { connectEmulators } from '@callboard/dev/stack/connectEmulators';
import { createHttpMediaStore } from '@callboard/dev/standIns/httpMediaStore';
import { createFirebase } from '@callboard/mobile/firebase/createFirebase';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createFileMediaStore } from './fileMediaStore';
import { createPollingPush } from './pollingPush';
import { showBrowserBanner } from './showBrowserBanner';
import { showLocalNotification } from './showLocalNotification';

const IS_BROWSER = Platform.OS === 'web';

/** The app uses the stack that served it, so that one web build works with every port offset. */
function getServingStackAddresses() {
  const hostAndPort = IS_BROWSER ? window.location.host : Constants.expoConfig.hostUri;
  const [host, port] = hostAndPort.split(':');
  return getAddresses(Number(port) - BASE_PORTS.web, host);
}

/** Returns the argument of `createApp`: Firebase on the emulators, and the stand-ins. */
export function createDevServices() {
  const addresses = getServingStackAddresses();
  const firebase = createFirebase(FIREBASE_OPTIONS);
  connectEmulators(firebase, addresses);

  const standInsUrl = addresses.urls.standIns;
  const sharedMediaStore = createHttpMediaStore(standInsUrl);
  return {
    firebase,
    push: createPollingPush(standInsUrl, IS_BROWSER ? showBrowserBanner : showLocalNotification),
    media: IS_BROWSER ? sharedMediaStore : createFileMediaStore(sharedMediaStore),
  };
}
