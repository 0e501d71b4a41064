import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { dismissAllNotificationsAsync, unregisterForNotificationsAsync } from 'expo-notifications';
import { renderApp } from './support';
import { runBackgroundTasks } from './support/memoryTasks';
import { pressButton } from './support/pressButton';

const networkListeners = new Set();
let isConnected;
let isTokenValid;
let admin;

beforeEach(async () => {
  isConnected = false;
  isTokenValid = true;
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    return () => networkListeners.delete(listener);
  });
  unregisterForNotificationsAsync.mockImplementation(async () => {
    if (!isConnected) throw new Error('SERVICE_NOT_AVAILABLE');
    isTokenValid = false;
  });

  ({ admin } = (await renderApp({ path: 'settings' })).server);
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
});

describe('after an offline sign-out', () => {
  test('the token is revoked when the connection returns', async () => {
    isConnected = true;
    for (const listener of networkListeners) listener({ isConnected });

    await waitFor(() => expect(isTokenValid).toBe(false));
  });

  test.each(['interval', 'push'])(
    'the %s task revokes the token of a closed app',
    async (trigger) => {
      screen.unmount();
      isConnected = true;

      await runBackgroundTasks(trigger);

      expect(isTokenValid).toBe(false);
    },
  );

  test('a task that fails stays registered', async () => {
    await runBackgroundTasks('interval');
    isConnected = true;

    await runBackgroundTasks('interval');

    expect(isTokenValid).toBe(false);
  });

  test('a push that arrives before the revocation is dismissed', async () => {
    dismissAllNotificationsAsync.mockClear();

    await runBackgroundTasks('push');

    expect(dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('the token of the next sign-in is not revoked', async () => {
    isConnected = true;
    fireEvent.changeText(screen.getByLabelText('E-mail'), admin.email);
    fireEvent.changeText(screen.getByLabelText('Password'), 'password');
    await pressButton('Sign in');
    await screen.findByRole('tab', { name: 'Home' });

    await runBackgroundTasks('interval');
    await runBackgroundTasks('push');

    expect(isTokenValid).toBe(true);
  });
});
