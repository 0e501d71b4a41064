import { DAY_MS, LIMITS } from '@callboard/core/records';

// A selector names records of a local collection: `{ collection }` for all of them, with `filter`
// for one equality, or with `range`, a half-open `{ from, to }` of the source's window field.

const LONGEST_EVENT_MS = LIMITS.eventDays * DAY_MS;

/** Returns the transport query for the part of `source` that the selector names. */
export function createQuery(source, { filter, range } = {}) {
  return {
    collection: source.remoteCollection,
    filters: [source.filter, filter].filter(Boolean),
    range: range ? { field: source.windowField, ...range } : null,
  };
}

export function selectRecord(collection, recordId) {
  return { collection, filter: { field: 'id', value: recordId } };
}

export function selectDeletedRecords(collection) {
  return { collection, filter: { field: 'deleted', value: true } };
}

export function selectEventChildren(collection, eventId) {
  return { collection, filter: { field: 'eventId', value: eventId } };
}

/** Returns the selectors for the events, replies and book-outs that overlap an interval. */
export function selectInterval(startMs, endMs) {
  const from = Math.max(startMs, LIMITS.earliestTime);
  // East of UTC, an all-day event's stored start is later than the start of its local day.
  const to = endMs + DAY_MS;
  return [
    { collection: 'events', range: { from: from - LONGEST_EVENT_MS, to } },
    { collection: 'replies', range: { from, to: to + LONGEST_EVENT_MS } },
    { collection: 'bookOuts', range: { from, to: Infinity } },
  ];
}

/** Returns the parts of `range` that none of `coveredRanges` covers. */
export function subtractRanges(range, coveredRanges) {
  const isNonEmpty = ({ from, to }) => from < to;
  let gaps = [range].filter(isNonEmpty);
  for (const covered of coveredRanges) {
    gaps = gaps
      .flatMap(({ from, to }) => [
        { from, to: Math.min(to, covered.from) },
        { from: Math.max(from, covered.to), to },
      ])
      .filter(isNonEmpty);
  }
  return gaps;
}
