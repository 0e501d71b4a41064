import moment from 'moment';
import { toWallTime } from '../zones/index.js';
import { countDaysBetween, getDayKey, getDayOfMonth, getUtcDayKey, getWeekday } from './dayKeys.js';
import { getMonthStart } from './months.js';

// Every cell and block formats a date, so these look up moment's names instead of parsing a pattern.
const WEEKDAY_NAMES = moment.weekdays();
const SHORT_WEEKDAY_NAMES = moment.weekdaysShort();
const MONTH_NAMES = moment.months();
const SHORT_MONTH_NAMES = moment.monthsShort();
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const padNumber = (number) => String(number).padStart(2, '0');
const getYear = (dayKey) => Number(dayKey.slice(0, 4));
const getMonthIndex = (dayKey) => Number(dayKey.slice(5, 7)) - 1;

/** "Thu" */
export function formatWeekday(dayKey) {
  return SHORT_WEEKDAY_NAMES[getWeekday(dayKey)];
}

/** "Thu 14" */
export function formatShortDay(dayKey) {
  return `${formatWeekday(dayKey)} ${getDayOfMonth(dayKey)}`;
}

/** "14 Jan" */
export function formatDayAndMonth(dayKey) {
  return `${getDayOfMonth(dayKey)} ${SHORT_MONTH_NAMES[getMonthIndex(dayKey)]}`;
}

/** "14 Jan 2027" */
export function formatFullDate(dayKey) {
  return `${formatDayAndMonth(dayKey)} ${getYear(dayKey)}`;
}

function formatWithOptionalYear(dayKey) {
  const isCurrentYear = getYear(dayKey) === new Date().getFullYear();
  return isCurrentYear ? formatDayAndMonth(dayKey) : formatFullDate(dayKey);
}

/** "Thu 14 Jan", with the year unless it is the current one. */
export function formatDay(dayKey) {
  return `${formatWeekday(dayKey)} ${formatWithOptionalYear(dayKey)}`;
}

/** "Thursday 14 January 2027" */
export function formatLongDay(dayKey) {
  return `${WEEKDAY_NAMES[getWeekday(dayKey)]} ${getDayOfMonth(dayKey)} ${formatMonth(dayKey)}`;
}

/** "January 2027" */
export function formatMonth(dayKey) {
  return `${MONTH_NAMES[getMonthIndex(dayKey)]} ${getYear(dayKey)}`;
}

/** Lists "Mon", "Tue", ... from `firstWeekday`. */
export function listWeekdayNames(firstWeekday) {
  return [
    ...SHORT_WEEKDAY_NAMES.slice(firstWeekday),
    ...SHORT_WEEKDAY_NAMES.slice(0, firstWeekday),
  ];
}

/** "14–16 Jan" or "30 Jan – 2 Feb" */
export function formatDayRange(firstDay, lastDay) {
  const lastText = formatWithOptionalYear(lastDay);
  if (firstDay === lastDay) return lastText;
  return getMonthStart(firstDay) === getMonthStart(lastDay)
    ? `${getDayOfMonth(firstDay)}–${lastText}`
    : `${formatDayAndMonth(firstDay)} – ${lastText}`;
}

/** "Yesterday", "Today", "Tomorrow" or the weekday's name. */
export function formatRelativeDay(dayKey, today) {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, dayKey)] ?? WEEKDAY_NAMES[getWeekday(dayKey)];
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
