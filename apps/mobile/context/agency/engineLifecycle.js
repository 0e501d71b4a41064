import { wipeUserStorage } from '@callboard/sync';
import { AppState } from 'react-native';
import { subscribeToNetwork } from '../../lib/network';
import { storage } from '../../lib/storage';

const userIdsByEngine = new Map();

/** Starts `engine` and connects it to the device's events. Returns a function that stops it. */
export function runEngine(engine, userId) {
  userIdsByEngine.set(engine, userId);
  engine.start();
  const removeNetworkListener = subscribeToNetwork(engine.setHasNetwork);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') engine.actions.reconnect();
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
    engine.stop().then(() => userIdsByEngine.delete(engine));
  };
}

/** Removes the user's offline copy, and their unsent edits unless `options.keepQueue`. */
export async function wipeLocalData(userId, options) {
  for (const [engine, engineUserId] of [...userIdsByEngine]) {
    if (engineUserId === userId) await engine.stop();
  }
  await wipeUserStorage(storage, userId, options);
}
