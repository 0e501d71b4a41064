import { fireEvent, screen } from '@testing-library/react-native';
import { PHONE_SIZE, renderApp, setDeviceSize, TABLET_SIZE } from './support';

async function openUsers() {
  await renderApp({ path: 'settings' });
  fireEvent.press(screen.getByRole('button', { name: 'Users' }));
  await screen.findByLabelText('Search users');
}

test('a tablet shows the tab beside the screen opened from it', async () => {
  setDeviceSize(TABLET_SIZE);
  await openUsers();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a phone in landscape shows one screen at a time', async () => {
  setDeviceSize({ width: PHONE_SIZE.height, height: PHONE_SIZE.width });
  await openUsers();

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

test('widening the window keeps the selected tab and typed text', async () => {
  setDeviceSize(PHONE_SIZE, TABLET_SIZE);
  await openUsers();
  fireEvent.changeText(screen.getByLabelText('Search users'), 'alex');

  setDeviceSize(TABLET_SIZE);

  expect(await screen.findByRole('tab', { name: 'Settings', selected: true })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('alex')).toBeOnTheScreen();
});
