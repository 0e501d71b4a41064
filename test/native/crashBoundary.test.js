import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAgencyServer, renderApp } from './support';

test('a screen that crashed can be tried again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = createAgencyServer();
  const { id } = server.addRecord('people', { fullName: 'Amara Okafor' });
  await renderApp({ server, path: `/people/${id}` });

  await act(async () => server.updateRecord('people', id, { notes: { isNotText: true } }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await act(async () => server.updateRecord('people', id, { notes: 'Repaired' }));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Repaired')).toBeOnTheScreen();
  consoleError.mockRestore();
});
