import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAgencyServer, renderApp } from './support';
import { pressButton } from './support/pressButton';

jest.mock('expo-file-system', () => require('./support/memoryFileSystem'));

async function renderEditedPersonForm() {
  const app = await renderApp({ path: 'person-form' });
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Mei Kuroda'));
  return app;
}

async function expireSignIn({ authClient }) {
  act(() => authClient.setUser(null));
  await screen.findByText(/You were signed out/, { includeHiddenElements: true });
}

test('an expired sign-in closes an open confirmation', async () => {
  const { services } = await renderEditedPersonForm();
  await pressButton('Back');
  await screen.findByText('Discard changes?');

  await expireSignIn(services);

  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test('an expired sign-in removes the Undo snackbar', async () => {
  const server = createAgencyServer();
  const start = Date.now();
  const values = { title: 'Lookbook', typeId: 'shoot', start, end: start + 60_000 };
  const event = server.addRecord('events', values);
  const { services } = await renderApp({ server, path: `events/${event.id}` });
  await pressButton('More actions');
  fireEvent.press(screen.getByRole('menuitem', { name: 'Delete' }));
  await screen.findByText('Undo');

  await expireSignIn(services);

  expect(screen.queryByText('Undo')).toBeNull();
});

test('a disabled account can copy a refused edit but not retry it', async () => {
  const { server, network } = await renderEditedPersonForm();
  act(() => network.setOnline(false));
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Mei Kuroda' });

  server.updateAccount(server.admin.id, { state: 'disabled' });
  act(() => network.setOnline(true));
  await screen.findByRole('heading', { name: 'Account disabled, contact your agency' });
  await pressButton('1 change not saved. Review');

  expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
