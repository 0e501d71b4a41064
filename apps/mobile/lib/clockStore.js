import { MINUTE_MS } from '@callboard/core/records';
import { getDayKey } from '@callboard/core/time';
import { readClockSettings } from '@callboard/ui';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const listeners = new Set();
let snapshot = null;
let timer;
let appStateSubscription;

function readClock() {
  const now = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  return { now, today: getDayKey(now), ...readClockSettings() };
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
