import { scheduleNotificationAsync } from 'expo-notifications';

/** The app handles a tap on this notification exactly as it handles one on a remote push. */
export function showLocalNotification({ title, body, data }) {
  return scheduleNotificationAsync({ content: { title, body, data }, trigger: null });
}
