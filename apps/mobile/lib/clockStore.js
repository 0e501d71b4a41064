import { MINUTE_MS } from '@callboard/core/records';
import { getDayKey } from '@callboard/core/time';
import { getCalendars } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// expo-localization numbers weekdays from 1 for Sunday, and returns null where a browser cannot tell.
const EXPO_MONDAY = 2;

const listeners = new Set();
let snapshot = null;
let timer;
let appStateSubscription;

function readClock() {
  const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
  const now = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  return {
    now,
    today: getDayKey(now),
    timeZone,
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? EXPO_MONDAY) - 1,
  };
}

function scheduleRefresh() {
  clearTimeout(timer);
  timer = setTimeout(refreshClock, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function refreshClock() {
  snapshot = readClock();
  scheduleRefresh();
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  if (listeners.size === 0) {
    scheduleRefresh();
    // Timers are suspended in the background, which is also where device settings change.
    appStateSubscription = AppState.addEventListener('change', refreshClock);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    appStateSubscription.remove();
    snapshot = null;
  };
}

/** Selects from the device's time and clock settings. All callers share one timer. */
export function useClockStore(selector) {
  return useSyncExternalStore(subscribe, () => selector(getSnapshot()));
}

function getSnapshot() {
  snapshot ??= readClock();
  return snapshot;
}
