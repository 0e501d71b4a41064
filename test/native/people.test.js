import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { createAgencyServer, renderApp } from './support';
import { pressButton } from './support/pressButton';

async function renderPerson({ user, accountState = null } = {}) {
  const server = createAgencyServer();
  const values = {
    fullName: 'Amara Okafor',
    phone: '+44 7700 900123',
    email: 'amara@example.com',
    sizes: { height_cm: 178 },
  };
  server.addRecord('people', values, { id: 'amara', accountState });
  await renderApp({ server, account: user && server.addUser(user), path: 'people/amara' });
}

beforeEach(() =>
  AsyncStorage.setItem('callboard.preferences', JSON.stringify({ state: { units: 'metric' } })),
);

test.each([
  ['Call', 'tel:+447700900123'],
  ['Text', 'sms:+447700900123'],
  ['E-mail', 'mailto:amara@example.com'],
])('%s opens %s', async (buttonName, expectedUrl) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderPerson();

  await pressButton(buttonName);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('Call says so on a device without a dialler', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));
  await renderPerson();

  await pressButton('Call');

  expect(await screen.findByText('This device has no phone app')).toBeOnTheScreen();
});

test.each([
  { actions: ['view', 'edit'], accountState: null, isOffered: false },
  { actions: ['view', 'delete'], accountState: null, isOffered: true },
  { actions: ['view', 'delete'], accountState: 'active', isOffered: false },
])(
  'Delete for staff with $actions on account state $accountState: $isOffered',
  async ({ actions, accountState, isOffered }) => {
    await renderPerson({
      user: { role: 'staff', grants: [{ area: 'people', actions, scope: 'all' }] },
      accountState,
    });

    await pressButton('More actions');
    await screen.findByText('Share contact');

    expect(screen.queryByText('Delete') !== null).toBe(isOffered);
  },
);

test('switching units alone does not count as an edit', async () => {
  await renderPerson();
  await pressButton('Edit');
  await pressButton('Show sizes in feet and inches');
  await screen.findByDisplayValue(`5'10"`);

  await pressButton('Back');

  expect(await screen.findByLabelText(`Height 5'10"`)).toBeOnTheScreen();
});

test('an edit made before switching units is still guarded', async () => {
  await renderPerson();
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Waist'), '61');
  await pressButton('Show sizes in feet and inches');
  await screen.findByDisplayValue('24');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('the form warns of a namesake', async () => {
  await renderApp({ path: 'person-form' });

  fireEvent.changeText(screen.getByLabelText('Name'), 'álex admin');

  expect(await screen.findByText(/already in People/)).toBeOnTheScreen();
});

test('the picker adds a typed name and selects the new person', async () => {
  await renderApp({ path: 'event-form' });
  await pressButton('Add talents');

  fireEvent.changeText(await screen.findByLabelText('Search people'), ' Noor  Aziz');
  await pressButton('Add “Noor Aziz” as talent');

  expect(await screen.findByRole('checkbox', { name: /Noor Aziz/ })).toBeChecked();
});

test('a new agency, whose only person is its founder, is offered the import', async () => {
  await renderApp({ server: createAgencyServer(), path: 'people' });

  expect(await screen.findByText('No one else yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import people' })).toBeOnTheScreen();
});
