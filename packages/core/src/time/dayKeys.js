import { DAY_MS } from '../records/index.js';

export const MINUTES_PER_DAY = 24 * 60;

// A day key is a calendar date, 'YYYY-MM-DD'. Arithmetic on keys runs in UTC, where every day has
// 24 hours. These functions run for every row and cell, so they use Date instead of moment.

export function getUtcDayKey(time) {
  return new Date(time).toISOString().slice(0, 10);
}

export function getUtcDayStart(dayKey) {
  return Date.parse(dayKey);
}

/** Returns the date of `time` in the device's time zone. */
export function getDayKey(time) {
  const date = new Date(time);
  return getUtcDayKey(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Returns the instant at which the device's clock reads `minuteOfDay` on `dayKey`. */
export function getTimeOnDay(dayKey, minuteOfDay) {
  const [year, month, day] = dayKey.split('-').map(Number);
  return new Date(year, month - 1, day, 0, minuteOfDay).getTime();
}

export function getDayStart(dayKey) {
  return getTimeOnDay(dayKey, 0);
}

/** Returns the wall-clock minute, which differs from the elapsed minutes on a DST transition day. */
export function getMinuteOfDay(time) {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

export function addDays(dayKey, dayCount) {
  return getUtcDayKey(getUtcDayStart(dayKey) + dayCount * DAY_MS);
}

/** Negative if `toDay` precedes `fromDay`. */
export function countDaysBetween(fromDay, toDay) {
  return (getUtcDayStart(toDay) - getUtcDayStart(fromDay)) / DAY_MS;
}

export function listDays(firstDay, dayCount) {
  return Array.from({ length: dayCount }, (_, offset) => addDays(firstDay, offset));
}

export function getDayOfMonth(dayKey) {
  return Number(dayKey.slice(8));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(dayKey) {
  return new Date(dayKey).getUTCDay();
}

export function getWeekStart(dayKey, firstWeekday) {
  return addDays(dayKey, -((getWeekday(dayKey) - firstWeekday + 7) % 7));
}

export function listDaysOfWeek(dayKey, firstWeekday) {
  return listDays(getWeekStart(dayKey, firstWeekday), 7);
}
