import NetInfo from '@react-native-community/netinfo';

// The reachability check calls a Google address, and the engine has its own connection state.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(hasNetwork)` now and at each change. Returns the unsubscribe function. */
export function subscribeToNetwork(listener) {
  // `isConnected` is null while the state is unknown.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
