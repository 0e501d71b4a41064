import { File } from 'expo-file-system';
import { scheduleNotificationAsync } from 'expo-notifications';
import { MEDIA_STORE_CONTRACT } from '../../test/contracts/mediaStoreContract';
import { PUSH_REGISTRATION_CONTRACT } from '../../test/contracts/senderContracts';
import { testContract } from '../../test/contracts/testContract';
import { createFileMediaStore } from './fileMediaStore';
import { createPollingPush } from './pollingPush';
import { showLocalNotification } from './showLocalNotification';

jest.mock('expo-notifications', () => ({ scheduleNotificationAsync: jest.fn() }));

const STAND_INS_URL = 'http://127.0.0.1';

describe('the document-directory MediaStore', () => {
  const sharedStore = {
    put: jest.fn(),
    remove: jest.fn(),
    getUrl: (key) => `${STAND_INS_URL}/${key}`,
  };
  const store = createFileMediaStore(sharedStore);

  testContract(test, MEDIA_STORE_CONTRACT, () => ({
    store,
    readBytes: (uri) => (new File(uri).exists ? new File(uri).bytes() : null),
  }));

  test("serves another device's upload from the shared store", async () => {
    expect(await store.getUrl('agency/person/photo.jpg')).toBe(
      `${STAND_INS_URL}/agency/person/photo.jpg`,
    );
  });
});

describe('the polling PushSender', () => {
  const createResponse = (pushes) => ({ ok: true, json: async () => pushes });
  const createSender = () => createPollingPush(STAND_INS_URL, showLocalNotification);

  beforeEach(() => {
    jest.useFakeTimers();
    global.fetch = jest.fn().mockResolvedValue(createResponse([]));
  });
  afterEach(() => jest.clearAllTimers());

  testContract(test, PUSH_REGISTRATION_CONTRACT, () => ({ sender: createSender() }));

  test('shows a push that was sent while the device was offline', async () => {
    const content = { title: 'Lookbook', body: 'Moved to 11:00', data: { eventId: 'lookbook' } };
    fetch.mockRejectedValueOnce(new Error('Network request failed'));
    fetch.mockResolvedValueOnce(createResponse([{ channel: 'push', ...content }]));

    await createSender().register();
    await jest.advanceTimersByTimeAsync(5000);

    expect(scheduleNotificationAsync.mock.calls).toEqual([[{ content, trigger: null }]]);
  });
});
