import { HOUR_MS } from '@callboard/core/records';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createAgencyServer, renderApp } from './support';
import { contentsByUri } from './support/memoryFileSystem';
import { pressButton } from './support/pressButton';

jest.mock('expo-file-system', () => require('./support/memoryFileSystem'));
jest.mock('expo-image-manipulator', () => require('./support/memoryImageManipulator'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function renderRecord(path) {
  const server = createAgencyServer();
  const start = Date.now() + HOUR_MS;
  server.addRecord(
    'people',
    { fullName: 'Amara Okafor', photoKeys: [`${server.admin.agencyId}/amara/1.jpg`] },
    { id: 'amara' },
  );
  server.addRecord(
    'events',
    { title: 'Lookbook S/S', typeId: 'shoot', start, end: start + HOUR_MS },
    { id: 'lookbook' },
  );
  await renderApp({ server, path, media: { getUrl: async (key) => `file:///media/${key}` } });
}

async function waitForSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { name: uri.split('/').at(-1), mimeType, content: contentsByUri.get(uri) };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Image, 'loadAsync').mockResolvedValue({ width: 1536, height: 2048, release() {} });
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = 'file:///cache/print.pdf';
    contentsByUri.set(uri, html);
    return { uri };
  });
});

test.each([
  ['Comp card', 'people/amara', 'Amara Okafor - comp card.pdf', { width: 842, height: 595 }],
  ['Call sheet', 'events/lookbook', 'Lookbook S S - call sheet.pdf', { width: 595, height: 842 }],
])('"%s" shares a named A4 PDF', async (buttonName, path, name, pageSize) => {
  await renderRecord(path);

  await pressButton(buttonName);

  expect(await waitForSharedFile()).toMatchObject({ name, mimeType: 'application/pdf' });
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(pageSize));
});

test('photos are embedded, because the print renderer cannot read local files', async () => {
  await renderRecord('people/amara');

  await pressButton('Comp card');

  expect((await waitForSharedFile()).content).toContain('<img src="data:image/jpeg;base64,/9j/');
});

test('a card whose photo cannot be loaded is shared only after a question', async () => {
  Image.loadAsync.mockRejectedValue(new Error('Network request failed'));
  await renderRecord('people/amara');

  await pressButton('Comp card');
  await screen.findByText('1 photo could not be loaded');
  await pressButton('Continue');

  expect((await waitForSharedFile()).content).not.toContain('<img');
});

test('a printing failure is reported', async () => {
  printToFileAsync.mockRejectedValue(new Error('Renderer terminated'));
  await renderRecord('events/lookbook');

  await pressButton('Call sheet');

  expect(await screen.findByText(/The PDF could not be made/)).toBeOnTheScreen();
});
