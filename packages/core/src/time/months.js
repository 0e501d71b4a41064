import moment from 'moment';
import { countDaysBetween, getWeekStart } from './dayKeys.js';

export function getMonthStart(dayKey) {
  return `${dayKey.slice(0, 8)}01`;
}

/** Clamps the day to the length of the target month. */
export function addMonths(dayKey, monthCount) {
  return moment.utc(dayKey).add(monthCount, 'months').format('YYYY-MM-DD');
}

/** Returns `{firstDay, dayCount}` for the whole weeks that cover the month of `dayKey`. */
export function getMonthGridRange(dayKey, firstWeekday) {
  const monthStart = getMonthStart(dayKey);
  const firstDay = getWeekStart(monthStart, firstWeekday);
  const weekCount = Math.ceil(countDaysBetween(firstDay, addMonths(monthStart, 1)) / 7);
  return { firstDay, dayCount: weekCount * 7 };
}
