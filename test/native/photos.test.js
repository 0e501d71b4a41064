import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { createAgencyServer, renderApp } from './support';
import { contentsByUri, Paths } from './support/memoryFileSystem';
import { readImageSize } from './support/memoryImageManipulator';
import { pressButton } from './support/pressButton';

jest.mock('expo-file-system', () => require('./support/memoryFileSystem'));
jest.mock('expo-image-manipulator', () => require('./support/memoryImageManipulator'));
jest.mock('expo-image-picker');

const HEIC_ASSET = { uri: 'file:///picked/IMG_0001.heic', mimeType: 'image/heic' };

let server;
let media;
let functions;

const renderPerson = (options) =>
  renderApp({ server, media, functions, path: 'people/amara', ...options });
const listStoredImages = () => [...contentsByUri.keys()].filter((uri) => uri.endsWith('/image'));
const createPhotoKeys = (count) =>
  Array.from({ length: count }, (_, index) => `${server.admin.agencyId}/amara/${index}.jpg`);

async function chooseFromLibrary(...assets) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

async function renderWithFailedUpload() {
  media.put.mockRejectedValue(new Error('Network request failed'));
  await renderPerson();
  await chooseFromLibrary(HEIC_ASSET);
  await screen.findByText(/Upload failed/);
}

async function discardAndSignOut() {
  await pressButton('Back');
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton('Sign out');
  await pressButton('Discard and sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

async function renderWithUnsentPhoto() {
  const { network } = await renderPerson();
  act(() => network.setOnline(false));
  await chooseFromLibrary(HEIC_ASSET);
  await screen.findByLabelText('Photo 1 of 1');
}

function waitForDiscardReport() {
  const [{ mediaKey }] = functions.registerUpload.mock.lastCall;
  return waitFor(() =>
    expect(functions.discardUploads).toHaveBeenCalledWith({ mediaKeys: [mediaKey] }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  contentsByUri.clear();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  server = createAgencyServer();
  server.addRecord('people', { fullName: 'Amara Okafor' }, { id: 'amara' });
  functions = { registerUpload: jest.fn(), discardUploads: jest.fn() };
  media = {
    put: jest.fn(async () => {}),
    getUrl: async (key) => `file:///media/${key}`,
    remove: jest.fn(async () => {}),
  };
});

test.each([
  ['Take a photo', 'requestCameraPermissionsAsync', 'launchCameraAsync', 'Camera access is off'],
  [
    'Choose from library',
    'requestMediaLibraryPermissionsAsync',
    'launchImageLibraryAsync',
    'Photo access is off',
  ],
])(
  '"%s" without permission explains why and links to the settings',
  async (buttonName, requestName, launchName, explanation) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    jest.mocked(ImagePicker)[requestName].mockResolvedValue({ granted: false });
    await renderPerson();

    await pressButton('Add photo');
    await pressButton(buttonName);
    await screen.findByText(explanation);
    await pressButton('Open settings');

    await waitFor(() => expect(openSettings).toHaveBeenCalled());
    expect(jest.mocked(ImagePicker)[launchName]).not.toHaveBeenCalled();
  },
);

test.each([
  ['image/heic', 'image/jpeg'],
  ['image/jpeg', 'image/jpeg'],
  [undefined, 'image/jpeg'],
  ['image/png', 'image/png'],
])('a picked %s is re-encoded as a smaller %s with a thumbnail', async (mimeType, expectedMime) => {
  await renderPerson();

  await chooseFromLibrary({ ...HEIC_ASSET, mimeType });
  await screen.findByLabelText('Photo 1 of 1');

  expect(media.put.mock.calls.map(([, { mime, bytes }]) => [mime, readImageSize(bytes)])).toEqual([
    [expectedMime, '360x480'],
    [expectedMime, '1536x2048'],
  ]);
});

test('a camera original over 10 MB is scaled down instead of refused', async () => {
  const assets = [{ ...HEIC_ASSET, fileSize: 12 * 1024 * 1024 }];
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets });
  await renderPerson();

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('discarding a photo that the server refused removes its uploaded files', async () => {
  const { network } = await renderPerson();
  act(() => network.setOnline(false));
  await chooseFromLibrary(HEIC_ASSET);
  await screen.findByLabelText('Photo 1 of 1');
  server.updateRecord('people', 'amara', { photoKeys: createPhotoKeys(20) });
  act(() => network.setOnline(true));

  await pressButton('1 change not saved. Review');
  await pressButton('Discard');
  await screen.findByText('Discard this change?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  const listKeys = (method) => method.mock.calls.map(([key]) => key).sort();
  await waitFor(() => expect(listKeys(media.remove)).toEqual(listKeys(media.put)));
});

test('a selection past 20 photos adds those that fit and says so', async () => {
  server.updateRecord('people', 'amara', { photoKeys: createPhotoKeys(19) });
  await renderPerson();

  await chooseFromLibrary(HEIC_ASSET, HEIC_ASSET);

  expect(
    await screen.findByText('Added 1 of 2. A person can have at most 20 photos'),
  ).toBeOnTheScreen();
});

test('a queued photo is uploaded after a restart that emptied the cache directory', async () => {
  await renderWithFailedUpload();
  screen.unmount();
  for (const uri of contentsByUri.keys())
    if (uri.startsWith(Paths.cache)) contentsByUri.delete(uri);

  media.put.mockResolvedValue();
  await renderPerson();

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('an upload that was refused for a full record resumes when a photo is removed', async () => {
  await renderWithFailedUpload();
  await act(async () => server.updateRecord('people', 'amara', { photoKeys: createPhotoKeys(20) }));
  await screen.findByText('A person can have at most 20 photos');

  media.put.mockResolvedValue();
  await act(async () => server.updateRecord('people', 'amara', { photoKeys: [] }));

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('signing out deletes queued photos after a warning', async () => {
  await renderWithFailedUpload();
  expect(listStoredImages()).toHaveLength(1);

  await discardAndSignOut();

  await waitFor(() => expect(listStoredImages()).toEqual([]));
});

test.each([
  ['an uploaded photo whose operation is unsent', renderWithUnsentPhoto],
  ['an incomplete upload', renderWithFailedUpload],
])('signing out reports %s as discarded', async (_, renderWithPhoto) => {
  await renderWithPhoto();

  await discardAndSignOut();

  await waitForDiscardReport();
});

test('a photo that an offline sign-out discarded is reported at the next sign-in', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  functions.discardUploads.mockRejectedValue(new Error('Network request failed'));
  await renderWithUnsentPhoto();
  await discardAndSignOut();
  screen.unmount();
  functions.discardUploads.mockReset();

  await renderPerson();

  await waitForDiscardReport();
});

test('the viewer opens at the tapped photo', async () => {
  server.updateRecord('people', 'amara', { photoKeys: createPhotoKeys(3) });
  await renderPerson();

  await pressButton('Photo 2 of 3');

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

test('without a media store, the section says so and offers no upload', async () => {
  await renderPerson({ media: null });

  expect(await screen.findByText(/Photo storage is not set up/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add photo')).toBeNull();
});
