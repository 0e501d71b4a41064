import moment from 'moment';
import { addDays, countDaysBetween, getWeekStart } from './dayKeys.js';

const MAX_MONTH_DAY_COUNT = 31;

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
  const nextMonthStart = getMonthStart(addDays(monthStart, MAX_MONTH_DAY_COUNT));
  const weekCount = Math.ceil(countDaysBetween(firstDay, nextMonthStart) / 7);
  return { firstDay, dayCount: weekCount * 7 };
}
