import { getDayKey, getDaysInterval, getMinuteOfDay, MINUTES_PER_DAY } from '../time/index.js';
import { packLanes } from './lanes.js';

const OVERFLOW_MINUTES = 60;
const WORKDAY_START_HOUR = 8;
const HOURS_BEFORE_NOW = 3;

const coversDay = (entry, day) => entry.start <= day.start && entry.end >= day.end;

function getDayEntries(index, day, personId) {
  return [...index.getEventEntries(day, personId), ...index.getBookOutEntries(day, personId)];
}

/** Returns the events, then the book-outs, that cover the whole of `dayKey`. */
export function getAllDayEntries(index, { dayKey, personId }) {
  const day = getDaysInterval(dayKey);
  return getDayEntries(index, day, personId).filter((entry) => coversDay(entry, day));
}

/**
 * Returns the `packLanes` blocks of the day's other entries, in wall-clock minutes. Each is at least
 * `minMinutes` long, so that it can be tapped.
 */
export function getPlannerBlocks(index, { dayKey, personId, maxLaneCount, minMinutes }) {
  const day = getDaysInterval(dayKey);
  const items = getDayEntries(index, day, personId)
    .filter((entry) => !coversDay(entry, day))
    .map((entry) => {
      const startMinute = entry.start < day.start ? 0 : getMinuteOfDay(entry.start);
      const endMinute = entry.end >= day.end ? MINUTES_PER_DAY : getMinuteOfDay(entry.end);
      const start = Math.min(startMinute, MINUTES_PER_DAY - minMinutes);
      return { start, end: Math.max(endMinute, start + minMinutes), entry };
    });
  return packLanes(items, { maxLaneCount, overflowLength: OVERFLOW_MINUTES });
}

/** Returns the hour at the top of the timeline: the working day's start, moved to keep `now` in view. */
export function getPlannerStartHour(dayKey, now) {
  if (dayKey !== getDayKey(now)) return WORKDAY_START_HOUR;
  const currentHour = Math.floor(getMinuteOfDay(now) / 60);
  return Math.min(currentHour, Math.max(WORKDAY_START_HOUR, currentHour - HOURS_BEFORE_NOW));
}
