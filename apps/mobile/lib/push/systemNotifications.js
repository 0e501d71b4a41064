import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** Asks for permission and returns the APNs or FCM token, or null if the user declines. */
export async function getDevicePushToken() {
  // Android 13 shows no permission prompt until a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Event updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
}

/**
 * Shows pushes in the foreground, and passes the event id of a tapped one to `onOpenEvent`, also
 * when the tap launched the app. Returns the unsubscribe function.
 */
export function subscribeToNotifications(onOpenEvent) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function handleResponse(response) {
    const eventId = response?.notification.request.content.data?.eventId;
    if (typeof eventId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onOpenEvent(eventId);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Invalidates the token on the device too, since a sign-out while offline cannot reach the server. */
export async function stopNotifications() {
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
  // Pushes that were queued while the device was offline can arrive during the call above.
  await Notifications.dismissAllNotificationsAsync();
}
