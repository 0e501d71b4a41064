import { fetchNewPushes } from '@callboard/dev/standIns/outbox';
import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

const TOKEN_STORAGE_KEY = 'dev-push-token';
const POLL_INTERVAL_MS = 1000;

async function loadToken() {
  const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? `device-${uuid.v4()}`;
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

/** The device half of PushSender. It polls the outbox and passes each new push to `showPush`. */
export function createPollingPush(standInsUrl, showPush) {
  let registration;

  async function pollOutbox(token) {
    // While the device is offline, its pushes stay in the outbox for a later poll.
    const pushes = await fetchNewPushes(standInsUrl, token).catch(() => []);
    for (const push of pushes) showPush(push);
    setTimeout(() => pollOutbox(token), POLL_INTERVAL_MS);
  }

  async function startPolling() {
    const token = await loadToken();
    pollOutbox(token);
    return token;
  }

  return { register: () => (registration ??= startPolling()) };
}
