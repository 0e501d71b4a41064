import { mapInChunks } from '../../chunking/index.js';
import { appendValue } from '../../collections/index.js';
import { EVENT_UID_SUFFIX } from '../../exporting/index.js';
import { idSchema } from '../../records/index.js';
import { foldText } from '../../text/index.js';
import { findAvailableId, hashRecordId } from '../recordIds.js';

const getContentKey = ({ title, start, end }) => `${start} ${end} ${foldText(title)}`;

/** An event from Callboard's own export keeps its id. */
function getBaseId(importUid) {
  const exportedId = importUid.slice(0, -EVENT_UID_SUFFIX.length);
  const isExported = importUid.endsWith(EVENT_UID_SUFFIX) && idSchema.safeParse(exportedId).success;
  return isExported ? exportedId : hashRecordId(importUid);
}

/** Two talents can each have a "Fitting" at ten, so the location and the people must fit too. */
function isSameBooking(event, values) {
  const hasSameLocation =
    !event.location || !values.location || foldText(event.location) === foldText(values.location);
  return (
    hasSameLocation &&
    Object.keys(values.participants).every((personId) => event.participants[personId])
  );
}

/**
 * Resolves to `matchEvent(values, position)`, to be called for each occurrence. It returns
 * `{ duplicateOf }` with words for the user, or `{ id }` for a new event.
 */
export async function createEventMatcher(events, occurrences, signal) {
  const starts = new Set(occurrences.map(({ start }) => start));
  const eventsByImportUid = new Map();
  const eventsByContent = new Map();
  function addEvent(event) {
    if (event.deleted) return;
    if (event.importUid) eventsByImportUid.set(event.importUid, event);
    if (starts.has(event.start)) appendValue(eventsByContent, getContentKey(event), event);
  }
  await mapInChunks(events.values(), addEvent, signal);
  const positionsById = new Map();

  return function matchEvent(values, position) {
    const id = findAvailableId(
      getBaseId(values.importUid),
      (candidateId) => events.get(candidateId)?.deleted,
    );
    const match =
      events.get(id) ??
      eventsByImportUid.get(values.importUid) ??
      eventsByContent.get(getContentKey(values))?.find((event) => isSameBooking(event, values));
    if (match) return { duplicateOf: `Matches ${match.title}, which stays unchanged` };
    if (positionsById.has(id)) return { duplicateOf: `Same as ${positionsById.get(id).label}` };
    positionsById.set(id, position);
    return { id };
  };
}
