import NetInfo from '@react-native-community/netinfo';
import { runEngine } from './engineLifecycle';

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('network state %j gives hasNetwork %s', (networkState, expected) => {
  const engine = { start() {}, stop: async () => {}, setHasNetwork: jest.fn() };
  const stopEngine = runEngine(engine, 'user');
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  listener(networkState);
  stopEngine();

  expect(engine.setHasNetwork).toHaveBeenLastCalledWith(expected);
});
