import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unregisterForNotificationsAsync } from 'expo-notifications';
import { saveFile } from '../../apps/mobile/lib/files';
import { renderApp } from './support';
import { createMemoryAuthClient } from './support/memoryAuthClient';
import { contentsByUri } from './support/memoryFileSystem';

jest.mock('expo-file-system', () => require('./support/memoryFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));

async function pressByRole(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function renderWithUnsentPerson() {
  const app = await renderApp({ path: 'person-form' });
  act(() => app.network.setOnline(false));
  fireEvent.changeText(screen.getByLabelText(/^(Full )?name$/i), 'Unsent Person');
  await pressByRole('button', 'Save');
  await screen.findByRole('heading', { name: 'Unsent Person' });
  await pressByRole('button', 'Back');
  return app;
}

test('the app opens from the stored user while the auth SDK has not answered', async () => {
  await renderApp({ authClient: { ...createMemoryAuthClient(), subscribe: () => () => {} } });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('an expired sign-in keeps the queue, which is sent after signing in again', async () => {
  const { server, network, services } = await renderWithUnsentPerson();

  act(() => services.authClient.setUser(null));
  await screen.findByText(/You were signed out/);
  network.setOnline(true);
  fireEvent.changeText(screen.getByLabelText('E-mail'), server.admin.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  await pressByRole('button', 'Sign in');

  await waitFor(() =>
    expect(server.listRecords('people').map(({ fullName }) => fullName)).toContain('Unsent Person'),
  );
});

test('declining the sign-out warning keeps the unsent edit', async () => {
  await renderWithUnsentPerson();

  await pressByRole('tab', 'Settings');
  await pressByRole('button', 'Sign out');
  await screen.findByText('Discard 1 unsent change?');
  await pressByRole('button', 'Stay signed in');

  expect(
    await screen.findByRole('button', { name: 'Sign out', disabled: false }),
  ).toBeOnTheScreen();
  expect(await readStorageText()).toContain('Unsent Person');
});

test('signing out leaves nothing of the account in storage', async () => {
  await renderWithUnsentPerson();

  await pressByRole('tab', 'Settings');
  await pressByRole('button', 'Sign out');
  await pressByRole('button', 'Discard and sign out');
  await screen.findByRole('button', { name: 'Sign in' });

  expect(await readStorageText()).not.toMatch(/Unsent Person|Alex Admin|example\.com/);
});

test('signing out removes the push token of this device', async () => {
  const { pushSettings } = await renderApp({
    path: 'settings',
    push: { register: async () => 'device-token' },
  });

  await pressByRole('button', 'Sign out');
  await screen.findByRole('button', { name: 'Sign in' });

  expect(pushSettings.removeToken).toHaveBeenCalledWith('device-token');
});

test('an expired sign-in invalidates the push token on the device', async () => {
  const { services } = await renderApp();
  unregisterForNotificationsAsync.mockClear();

  act(() => services.authClient.setUser(null));
  await screen.findByText(/You were signed out/);

  expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a signed-out start invalidates a push token that an offline sign-out left valid', async () => {
  unregisterForNotificationsAsync.mockClear();

  await renderApp({ account: null });

  expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('signing out deletes exported files', async () => {
  await saveFile({ name: 'People.csv', mime: 'text/csv', content: 'Private notes' });
  await renderApp({ path: 'settings' });
  expect([...contentsByUri.values()]).toContain('Private notes');

  await pressByRole('button', 'Sign out');
  await screen.findByRole('button', { name: 'Sign in' });

  expect([...contentsByUri.values()]).not.toContain('Private notes');
});
