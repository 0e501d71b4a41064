import { wipeUserStorage } from '@callboard/sync';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { storage } from '../../lib/storage';

// The reachability check calls a Google address, and the engine has its own connection state.
NetInfo.configure({ reachabilityShouldRun: () => false });

const userIdsByEngine = new Map();

/** Starts `engine` and connects it to the device's events. Returns a function that stops it. */
export function runEngine(engine, userId) {
  userIdsByEngine.set(engine, userId);
  engine.start();
  // `isConnected` is null while the state is unknown.
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) =>
    engine.setHasNetwork(isConnected !== false),
  );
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
