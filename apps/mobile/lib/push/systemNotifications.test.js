import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getDevicePushToken, subscribeToNotifications } from './systemNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const createResponse = (eventId) => ({
  notification: { request: { content: { data: { eventId } } } },
});

beforeEach(() => jest.clearAllMocks());

test('a granted permission gives the token, after the channel that Android needs', async () => {
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => ({
    granted:
      Platform.OS === 'ios' || Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await getDevicePushToken()).toBe('device-token');
});

test('a denied permission gives no token', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await getDevicePushToken()).toBeNull();
});

test('a tapped push opens its event', () => {
  const onOpenEvent = jest.fn();
  subscribeToNotifications(onOpenEvent);
  const [[handleResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  handleResponse(createResponse('lookbook'));
  expect(onOpenEvent.mock.calls).toEqual([['lookbook']]);
});

test('a push that launched the app opens its event', () => {
  const onOpenEvent = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('runway'));
  subscribeToNotifications(onOpenEvent);
  expect(onOpenEvent.mock.calls).toEqual([['runway']]);
});

test('a push is shown while the app is in the foreground', async () => {
  subscribeToNotifications(jest.fn());
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
