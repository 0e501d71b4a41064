import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { createCalendar, createCard, createWorkbook, previewFile } from '../files/index.js';
import { createAgencyServer, renderApp } from './support';

const mockContentsByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return {
      uri,
      size: mockContentsByUri.get(uri)?.length,
      bytes: async () => mockContentsByUri.get(uri),
      create: () => {},
      write: (content) => mockContentsByUri.set(uri, content),
    };
  }),
}));

// With Node's Buffer in scope, the decoder takes Expo's UTF-8-only TextDecoder for Node's. A phone has
// no Buffer, so it is loaded without one and runs the code that it runs on Hermes.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
  return encoding;
});

const encodeText = (text, encoding) => Uint8Array.from(Buffer.from(text, encoding));

async function chooseFile(name, text, encoding) {
  const uri = `file:///picked/${name}`;
  mockContentsByUri.set(uri, encodeText(text, encoding));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri }] });
  await userEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
}

describe('readers', () => {
  test.each([
    ['Windows-1252 CSV', encodeText('Name\nZoë', 'latin1')],
    ['UTF-16 CSV', encodeText('\ufeffName\nZoë', 'utf16le')],
    [
      'workbook',
      createWorkbook({
        Roster: [
          ['Name', 'Born'],
          ['Zoë', new Date(0)],
        ],
      }),
    ],
    ['vCard', createCard('2.1', 'FN;ENCODING=QUOTED-PRINTABLE:Zo=C3=AB')],
  ])('read a %s', async (_, content) => {
    expect((await previewFile(content)).values).toMatchObject([{ fullName: 'Zoë' }]);
  });

  test('read a calendar with a Windows time zone', async () => {
    const calendar = createCalendar(['DTSTART;TZID=Eastern Standard Time:20260908T140000']);
    expect((await previewFile(calendar)).values).toMatchObject([
      { start: Date.UTC(2026, 8, 8, 18) },
    ]);
  });
});

test('imports a roster from the document picker', async () => {
  await renderApp({ path: 'import' });
  await chooseFile('roster.csv', 'Name,Height\nZoë,178');
  await userEvent.press(await screen.findByRole('button', { name: 'Import 1 person' }));
  expect(await screen.findByRole('heading', { name: '1 person added' })).toBeVisible();
});

test('imports a Shift-JIS roster after its spelling is chosen', async () => {
  const { server } = await renderApp({ path: 'import' });
  await chooseFile('roster.csv', 'Name\n\x83\x5c\x83\x89', 'latin1');
  await userEvent.press(await screen.findByRole('button', { name: /ソラ/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Import 1 person' }));
  await waitFor(() =>
    expect(server.listRecords('people').map(({ fullName }) => fullName)).toContain('ソラ'),
  );
});

test('refuses a calendar from a user who may add only people', async () => {
  const server = createAgencyServer();
  const grants = [{ area: 'people', actions: ['view', 'create'], scope: 'all' }];
  await renderApp({ server, account: server.addUser({ role: 'staff', grants }), path: 'import' });
  await chooseFile('diary.ics', createCalendar(['DTSTART:20270610T100000Z']));
  expect(await screen.findByText('You do not have permission to add events.')).toBeVisible();
});

test('hands an export to the share sheet', async () => {
  await renderApp({ path: 'export' });
  await userEvent.press(await screen.findByRole('button', { name: 'Export vCard' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('text/vcard');
  expect(mockContentsByUri.get(uri)).toContain('FN:Alex Admin');
});

describe("a people export and the bookers' notes", () => {
  beforeEach(async () => {
    const server = createAgencyServer();
    server.addRecord('people', { fullName: 'Zoë Lund', notes: 'Often late' });
    await renderApp({ server, path: 'export' });
  });

  async function exportCards() {
    shareAsync.mockClear();
    await userEvent.press(await screen.findByRole('button', { name: 'Export vCard' }));
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    return mockContentsByUri.get(shareAsync.mock.lastCall[0]);
  }

  test('omits them by default', async () => {
    expect(await exportCards()).not.toContain('Often late');
  });

  test('includes them once switched on', async () => {
    await userEvent.press(screen.getByRole('switch', { name: 'Include notes and hidden fields' }));
    expect(await exportCards()).toContain('Often late');
  });
});
