import { appendValue } from '../collections/index.js';
import { formatCount } from '../text/index.js';
import { getDaysInterval } from '../time/index.js';

/** Maps each type id to the ids of its events in `interval`, in order of start. */
export function groupEventIdsByType(index, interval, personId) {
  const eventIdsByType = new Map();
  for (const { id, event } of index.getEventEntries(interval, personId)) {
    appendValue(eventIdsByType, event.typeId, id);
  }
  return eventIdsByType;
}

// A type's mark takes the first of these statuses that one of its events has.
const MARK_PRECEDENCE = ['confirmed', 'draft', 'done', 'cancelled'];

/** Returns `{eventCount, countsByStatus, marks}` with one mark, `{typeId, status}`, per event type. */
export function getDaySummary(index, dayKey, personId) {
  const entries = index.getEventEntries(getDaysInterval(dayKey), personId);
  const countsByStatus = {};
  const marksByType = new Map();
  for (const status of MARK_PRECEDENCE) {
    for (const { event } of entries) {
      if (event.status !== status) continue;
      const { typeId } = event;
      countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
      if (!marksByType.has(typeId)) marksByType.set(typeId, { typeId, status });
    }
  }
  return { eventCount: entries.length, countsByStatus, marks: [...marksByType.values()] };
}

/** "3 events, 1 cancelled" */
export function formatDaySummary({ eventCount, countsByStatus }) {
  if (eventCount === 0) return 'no events';
  const statusCounts = Object.entries(countsByStatus)
    .filter(([status]) => status !== 'confirmed')
    .map(([status, count]) => `${count} ${status}`);
  return [formatCount(eventCount, 'event'), ...statusCounts].join(', ');
}
