import { getCalendars } from 'expo-localization';

/** `firstWeekday` is 0 for Sunday, whereas expo-localization counts from 1. */
export function readClockSettings() {
  const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
  return { uses24HourClock: uses24hourClock, firstWeekday: firstWeekday - 1, timeZone };
}
