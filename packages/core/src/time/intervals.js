import { addDays, getDayKey, getDayStart, getUtcDayKey, getUtcDayStart } from './dayKeys.js';

export const ALL_TIME = { start: -Infinity, end: Infinity };

/** Intervals are half-open, so adjacent ones do not overlap. */
export function hasOverlap(first, second) {
  return first.start < second.end && second.start < first.end;
}

/** Returns the stored form of an all-day interval: UTC midnights. `lastDay` is inclusive. */
export function createAllDayInterval(firstDay, lastDay = firstDay) {
  return {
    start: getUtcDayStart(firstDay),
    end: getUtcDayStart(addDays(lastDay, 1)),
    allDay: true,
  };
}

/** Returns the first and last (inclusive) dates that the interval covers on this device. */
export function getDayRange({ start, end, allDay }) {
  const toDayKey = allDay ? getUtcDayKey : getDayKey;
  return { firstDay: toDayKey(start), lastDay: toDayKey(end - 1) };
}

/** Returns comparable instants: an all-day interval moves to the device's midnights. */
export function getLocalInterval({ start, end, allDay }) {
  if (!allDay) return { start, end };
  return { start: getDayStart(getUtcDayKey(start)), end: getDayStart(getUtcDayKey(end)) };
}

/** Returns the instants that bound `dayCount` local days from `firstDay`. */
export function getDaysInterval(firstDay, dayCount = 1) {
  return { start: getDayStart(firstDay), end: getDayStart(addDays(firstDay, dayCount)) };
}
