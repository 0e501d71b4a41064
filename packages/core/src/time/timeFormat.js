import moment from 'moment';
import { HOUR_MS } from '../records/index.js';
import { countDaysBetween, getDayKey, getDayOfMonth, getUtcDayStart } from './dayKeys.js';
import { getDayRange } from './intervals.js';
import { getMonthStart } from './months.js';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats a date with a moment `pattern`. */
export function formatDayKey(dayKey, pattern) {
  return moment.utc(getUtcDayStart(dayKey)).format(pattern);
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
  return formatDayKey(dayKey, 'dddd D MMMM YYYY');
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

/** Returns the formatters that depend on the 12/24-hour setting. All use the device's time zone. */
export function createTimeFormat({ uses24HourClock }) {
  const formatTime = (time) => moment(time).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
  const formatHour = (hour) => moment.utc(hour * HOUR_MS).format(uses24HourClock ? 'HH:mm' : 'h A');
  const formatDateTime = (time) => `${formatDay(getDayKey(time))}, ${formatTime(time)}`;
  const formatTimeRange = ({ start, end, allDay }) =>
    allDay ? 'All day' : `${formatTime(start)}–${formatTime(end)}`;

  function formatInterval(interval) {
    const { firstDay, lastDay } = getDayRange(interval);
    if (interval.allDay) {
      const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
      return `${days.map(formatDay).join(' – ')}, all day`;
    }
    if (firstDay === lastDay) return `${formatDay(firstDay)}, ${formatTimeRange(interval)}`;
    return `${formatDateTime(interval.start)} – ${formatDateTime(interval.end)}`;
  }

  return { formatTime, formatHour, formatDateTime, formatTimeRange, formatInterval };
}
