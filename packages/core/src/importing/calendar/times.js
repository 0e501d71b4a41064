import ICAL from 'ical.js';
import { DAY_MS, HOUR_MS } from '../../records/index.js';
import { InvalidEventError } from './InvalidEventError.js';
import { UTC_ZONE } from './zones.js';

// ical.js turns a date that lacks VALUE=DATE into "2025-06-10T::".
const JCAL_TIME = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d:\d\d)(Z?)|T::)?$/;

export function createTime(wallTime, zone, isDate) {
  return { wallTime, zone, isDate, instant: zone.toInstant(wallTime) };
}

/** Parses a jCal date or date-time. `getLocalZone` is called only for one that is not in UTC. */
export function parseTime(text, getLocalZone) {
  const [, date, clockTime, utcSuffix] = JCAL_TIME.exec(text) ?? [];
  const wallTime = Date.parse(`${date}T${clockTime ?? '00:00:00'}Z`);
  // Date.parse rolls 30 February over to March.
  if (Number.isNaN(wallTime) || !new Date(date).toISOString().startsWith(date)) {
    throw new InvalidEventError('Has a date or time that does not exist.');
  }
  const isDate = clockTime === undefined;
  return createTime(wallTime, isDate || utcSuffix ? UTC_ZONE : getLocalZone(), isDate);
}

/** Rounds, because a writer that converts to UTC moves local midnight to either side of it. */
export function convertToDate({ wallTime }) {
  return createTime(Math.round(wallTime / DAY_MS) * DAY_MS, UTC_ZONE, true);
}

/** Returns `{ dayCount, exactMs }`. Days are calendar days, which can have 23 or 25 hours. */
export function parseDuration(text) {
  const duration = ICAL.Duration.fromString(text);
  const dayCount = duration.isNegative ? 0 : duration.weeks * 7 + duration.days;
  return { dayCount, exactMs: duration.toSeconds() * 1000 - dayCount * DAY_MS };
}

export function getDurationBetween(start, end) {
  return { dayCount: 0, exactMs: end.instant - start.instant };
}

export function isZeroDuration({ dayCount, exactMs }) {
  return dayCount === 0 && exactMs === 0;
}

/** Callboard has no events without a length, so these last a day or an hour. */
export function getEndInstant(start, duration) {
  if (isZeroDuration(duration)) return start.instant + (start.isDate ? DAY_MS : HOUR_MS);
  const { dayCount, exactMs } = duration;
  return (
    (dayCount ? start.zone.toInstant(start.wallTime + dayCount * DAY_MS) : start.instant) + exactMs
  );
}
