import moment from 'moment';
import { tz } from './zoneDatabase.js';

// A wall time is a clock reading encoded as epoch milliseconds in UTC. Unlike a local Date, it can
// hold a reading that the device's zone skips. A null `timeZone` is the device's zone.

function toZonedMoment(time, timeZone) {
  return timeZone ? tz(time, timeZone) : moment(time);
}

export function isTimeZone(name) {
  return Boolean(name) && tz.zone(name) !== null;
}

export function toWallTime(time, timeZone) {
  return toZonedMoment(time, timeZone).utc(true).valueOf();
}

/** A skipped reading moves forward by the gap; a repeated one takes its first occurrence. */
export function fromWallTime(wallTime, timeZone) {
  return toZonedMoment(moment.utc(wallTime).toArray(), timeZone).valueOf();
}

/** Whether clocks at the event differ from the device's, so that both times need showing. */
export function isAbroad({ start, end, allDay, timeZone }) {
  if (allDay || !isTimeZone(timeZone)) return false;
  return [start, end].some((time) => toWallTime(time, timeZone) !== toWallTime(time, null));
}
