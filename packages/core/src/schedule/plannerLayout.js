import { getDayKey, getDaysInterval, getMinuteOfDay, MINUTES_PER_DAY } from '../time/index.js';
import { packLanes } from './lanes.js';

const OVERFLOW_MINUTES = 60;
const WORKDAY_START_HOUR = 8;
const MAX_LEAD_HOURS = 3;

const coversDay = (entry, day) => entry.start <= day.start && entry.end >= day.end;

export function hasAllDayEntries(index, { dayKey, personId }) {
  const day = getDaysInterval(dayKey);
  return index.getEntries(day, personId).some((entry) => coversDay(entry, day));
}

/** Returns the `packLanes` blocks of the events, then the book-outs, that cover the whole of `dayKey`. */
export function getAllDayBlocks(index, { dayKey, personId, maxLaneCount }) {
  const day = getDaysInterval(dayKey);
  const items = index
    .getEntries(day, personId)
    .filter((entry) => coversDay(entry, day))
    .map((entry) => ({ start: 0, end: MINUTES_PER_DAY, entry }));
  return packLanes(items, { maxLaneCount, overflowLength: MINUTES_PER_DAY });
}

/**
 * Returns the `packLanes` blocks of the day's other entries, in wall-clock minutes. Each is at least
 * `minMinutes` long, so that it can be tapped.
 */
export function getPlannerBlocks(index, { dayKey, personId, maxLaneCount, minMinutes }) {
  const day = getDaysInterval(dayKey);
  const items = index
    .getEntries(day, personId)
    .filter((entry) => !coversDay(entry, day))
    .map((entry) => {
      const startMinute = entry.start < day.start ? 0 : getMinuteOfDay(entry.start);
      const endMinute = entry.end >= day.end ? MINUTES_PER_DAY : getMinuteOfDay(entry.end);
      const start = Math.min(startMinute, MINUTES_PER_DAY - minMinutes);
      return { start, end: Math.max(endMinute, start + minMinutes), entry };
    });
  return packLanes(items, { maxLaneCount, overflowLength: OVERFLOW_MINUTES });
}

/** Returns the hour to scroll to: 08:00, moved to keep `now` or the day's first event in view. */
export function getPlannerStartHour(index, { dayKey, personId, now }) {
  const day = getDaysInterval(dayKey);
  const firstEntry = index.getEventEntries(day, personId).find(({ start }) => start > day.start);
  const focusTime = dayKey === getDayKey(now) ? now : firstEntry?.start;
  if (focusTime === undefined) return WORKDAY_START_HOUR;
  const focusHour = Math.floor(getMinuteOfDay(focusTime) / 60);
  return Math.min(focusHour, Math.max(WORKDAY_START_HOUR, focusHour - MAX_LEAD_HOURS));
}

/** Moves the title of a block that starts above `topMinute` into view, leaving it `minMinutes` of room. */
export function getTitleMinute({ start, end }, { topMinute, minMinutes }) {
  return Math.max(start, Math.min(topMinute, end - minMinutes));
}
