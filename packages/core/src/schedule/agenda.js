import { DAY_MS } from '../records/index.js';
import { addDays, getDayKey, getDayStart } from '../time/index.js';

/**
 * Returns `{days: [{dayKey, eventIds}], hasMore}` for what has not ended at `now`. An event is listed
 * on every day that it covers. Whole days are added until they hold `limit` events.
 */
export function getAgenda(index, { now, personId = null, limit = Infinity }) {
  const days = [];
  let eventCount = 0;
  let cursor = now;
  for (const bucket of index.getDayBuckets({ start: now, end: Infinity })) {
    if (personId && !bucket.hasPerson(personId)) continue;
    const bucketStart = bucket.dayNumber * DAY_MS;
    cursor = Math.max(cursor, bucketStart);
    while (cursor < bucketStart + DAY_MS) {
      const dayKey = getDayKey(cursor);
      const dayEnd = getDayStart(addDays(dayKey, 1));
      const entries = index.getEventEntries({ start: cursor, end: dayEnd }, personId);
      cursor = dayEnd;
      if (entries.length === 0) continue;
      if (eventCount >= limit) return { days, hasMore: true };
      days.push({ dayKey, eventIds: entries.map((entry) => entry.id) });
      eventCount += entries.length;
    }
  }
  return { days, hasMore: false };
}

/** Returns `[{dayKey, eventIds}]` for ordered `entries`, each listed once, on the day it starts. */
export function groupEntriesByDay(entries) {
  const days = [];
  for (const { id, start } of entries) {
    const dayKey = getDayKey(start);
    if (days.at(-1)?.dayKey !== dayKey) days.push({ dayKey, eventIds: [] });
    days.at(-1).eventIds.push(id);
  }
  return days;
}

/** The counterpart of `getAgenda` for one person's events that have ended, latest first. */
export function getPastAgenda(index, { now, personId, limit }) {
  const entries = index
    .getEventEntries({ start: -Infinity, end: now }, personId)
    .filter((entry) => entry.end <= now)
    .reverse();
  return { days: groupEntriesByDay(entries.slice(0, limit)), hasMore: entries.length > limit };
}
