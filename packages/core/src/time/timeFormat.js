import moment from 'moment';
import { toWallTime } from '../zones/index.js';
import {
  countDaysBetween,
  getDayKey,
  getDayOfMonth,
  getUtcDayKey,
  getUtcDayStart,
} from './dayKeys.js';
import { getMonthStart } from './months.js';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const WEEKDAY_NAMES = moment.weekdays();
const MAX_CACHED_DAY_COUNT = 2000;

const formattedDays = new Map();
const padNumber = (number) => String(number).padStart(2, '0');

/** Formats a date with a moment `pattern`. Results are cached, because every cell and block asks. */
export function formatDayKey(dayKey, pattern) {
  const cacheKey = dayKey + pattern;
  if (!formattedDays.has(cacheKey)) {
    if (formattedDays.size >= MAX_CACHED_DAY_COUNT) formattedDays.clear();
    formattedDays.set(cacheKey, moment.utc(getUtcDayStart(dayKey)).format(pattern));
  }
  return formattedDays.get(cacheKey);
}

function formatWithOptionalYear(dayKey, pattern) {
  const isCurrentYear = dayKey.startsWith(String(new Date().getFullYear()));
  return formatDayKey(dayKey, isCurrentYear ? pattern : `${pattern} YYYY`);
}

/** "Thu 14 Jan", with the year unless it is the current one. */
export function formatDay(dayKey) {
  return formatWithOptionalYear(dayKey, 'ddd D MMM');
}

/** "Thursday 14 January 2027" */
export function formatLongDay(dayKey) {
  // Every cell of a month grid needs this, so moment formats only the month, once.
  const weekday = WEEKDAY_NAMES[new Date(dayKey).getUTCDay()];
  return `${weekday} ${getDayOfMonth(dayKey)} ${formatMonth(getMonthStart(dayKey))}`;
}

/** "January 2027" */
export function formatMonth(dayKey) {
  return formatDayKey(dayKey, 'MMMM YYYY');
}

/** Lists "Mon", "Tue", ... from `firstWeekday`. */
export function listWeekdayNames(firstWeekday) {
  const names = moment.weekdaysShort();
  return [...names.slice(firstWeekday), ...names.slice(0, firstWeekday)];
}

/** "14–16 Jan" or "30 Jan – 2 Feb" */
export function formatDayRange(firstDay, lastDay) {
  const lastText = formatWithOptionalYear(lastDay, 'D MMM');
  if (firstDay === lastDay) return lastText;
  return getMonthStart(firstDay) === getMonthStart(lastDay)
    ? `${getDayOfMonth(firstDay)}–${lastText}`
    : `${formatDayKey(firstDay, 'D MMM')} – ${lastText}`;
}

/** "Yesterday", "Today", "Tomorrow" or the weekday's name. */
export function formatRelativeDay(dayKey, today) {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, dayKey)] ?? formatDayKey(dayKey, 'dddd');
}

/** Returns the formatters that depend on the 12/24-hour setting. They use the device's time zone. */
export function createTimeFormat({ uses24HourClock }) {
  function formatClock(hour, minute) {
    if (uses24HourClock) return `${padNumber(hour)}:${padNumber(minute)}`;
    return `${hour % 12 || 12}:${padNumber(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  function formatTime(time) {
    const date = new Date(time);
    return formatClock(date.getHours(), date.getMinutes());
  }

  function formatZonedTime(time, timeZone) {
    if (!timeZone) return formatTime(time);
    const wallDate = new Date(toWallTime(time, timeZone));
    return formatClock(wallDate.getUTCHours(), wallDate.getUTCMinutes());
  }

  const formatHour = (hour) => formatClock(hour, 0).replace(':00 ', ' ');
  const formatDateTime = (time) => `${formatDay(getDayKey(time))}, ${formatTime(time)}`;

  /** "10:00–13:00", on the clocks of `timeZone` if one is given. */
  function formatTimeRange({ start, end, allDay }, timeZone = null) {
    if (allDay) return 'All day';
    return `${formatZonedTime(start, timeZone)}–${formatZonedTime(end, timeZone)}`;
  }

  /** "Thu 14 Jan, 10:00–13:00", on the clocks of `timeZone` if one is given. */
  function formatInterval(interval, timeZone = null) {
    const { start, end, allDay } = interval;
    const [firstDay, lastDay, endDay] = [start, end - 1, end].map((time) =>
      formatDay(getUtcDayKey(allDay ? time : toWallTime(time, timeZone))),
    );
    if (allDay) return `${firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`}, all day`;
    if (firstDay === lastDay) return `${firstDay}, ${formatTimeRange(interval, timeZone)}`;
    const [startTime, endTime] = [start, end].map((time) => formatZonedTime(time, timeZone));
    return `${firstDay}, ${startTime} – ${endDay}, ${endTime}`;
  }

  return { formatTime, formatHour, formatDateTime, formatTimeRange, formatInterval };
}
