import moment from 'moment';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../records/index.js';
import { createAllDayInterval, getUtcDayKey } from '../time/index.js';
import { fromWallTime, toWallTime } from '../zones/index.js';

const WORKING_DAY = { startHour: 9, endHour: 18 };

/** Completes the times of a new event. By default it lasts one hour from the next full hour. */
export function getInitialTimes({ start, end, allDay = false }, now) {
  if (!Number.isFinite(start)) {
    const nextHour = moment(now).startOf('hour').valueOf() + HOUR_MS;
    return setAllDay({ start: nextHour, end: nextHour + HOUR_MS, allDay: false }, allDay);
  }
  const defaultEnd = start + (allDay ? DAY_MS : HOUR_MS);
  return { start, end: Number.isFinite(end) ? end : defaultEnd, allDay };
}

export function getDurationMin({ start, end }) {
  return Math.ceil((end - start) / MINUTE_MS);
}

/** Keeps the duration. An end that is already invalid stays, so that moving the start can fix it. */
export function moveStart({ start, end }, nextStart) {
  return { start: nextStart, end: end > start ? nextStart + (end - start) : end };
}

/** Converts between timed and all-day, keeping the dates as read in the event's time zone. */
export function setAllDay({ start, end, allDay, timeZone = null }, nextAllDay) {
  if (allDay === nextAllDay) return { start, end, allDay };
  if (nextAllDay) {
    const toDayKey = (time) => getUtcDayKey(toWallTime(time, timeZone));
    return createAllDayInterval(toDayKey(start), toDayKey(Math.max(start, end - 1)));
  }
  return {
    start: fromWallTime(start + WORKING_DAY.startHour * HOUR_MS, timeZone),
    end: fromWallTime(end - DAY_MS + WORKING_DAY.endHour * HOUR_MS, timeZone),
    allDay: false,
  };
}

/** Keeps the clock readings of a timed event: 10:00 becomes 10:00 in `nextTimeZone`. */
export function setTimeZone({ start, end, timeZone }, nextTimeZone) {
  const convertTime = (time) => fromWallTime(toWallTime(time, timeZone), nextTimeZone);
  return { start: convertTime(start), end: convertTime(end), timeZone: nextTimeZone };
}
