import { getOrInsert } from '../collections/index.js';
import { DAY_MS, isOnEvent } from '../records/index.js';
import { hasOverlap } from '../time/index.js';
import { compareEntries, createEventBooking, createEventEntry } from './entries.js';

// Beyond this many days, one person's events are found without grouping each day by person.
const MAX_GROUPED_DAY_COUNT = 14;
// Covers the Scheduler's three mounted 7-day pages, plus events that extend beyond them.
const MAX_GROUPED_BUCKET_COUNT = 32;

const getDayNumber = (time) => Math.floor(time / DAY_MS);

/** The events that touch one UTC day. Sorting and grouping by person are deferred until read. */
class DayBucket {
  constructor(dayNumber) {
    this.dayNumber = dayNumber;
    this.entries = [];
    this.invalidate();
  }

  invalidate() {
    this.sortedEntries = null;
    this.clearGrouping();
  }

  clearGrouping() {
    this.eventsByPerson = null;
    this.bookingsByPerson = null;
  }

  add(entry) {
    this.entries.push(entry);
    this.invalidate();
  }

  remove(entry) {
    this.entries.splice(this.entries.indexOf(entry), 1);
    this.invalidate();
  }

  /** Returns the same array until the bucket changes, so it can key a cache. */
  getSortedEntries() {
    this.sortedEntries ??= [...this.entries].sort(compareEntries);
    return this.sortedEntries;
  }

  /** Caches the bookings, because each of a person's blocks reads them all to find its conflicts. */
  getPersonBookings(personId) {
    this.eventsByPerson ??= groupEventsByPerson(this.entries);
    this.bookingsByPerson ??= new Map();
    return getOrInsert(this.bookingsByPerson, personId, () =>
      (this.eventsByPerson.get(personId) ?? []).map((event) => createEventBooking(event, personId)),
    );
  }

  /** Equals `getPersonBookings`, and costs less if only one person is looked up. */
  filterPersonBookings(personId) {
    return this.entries
      .filter(({ event }) => isOnEvent(event, personId))
      .map(({ event }) => createEventBooking(event, personId));
  }

  hasPerson(personId) {
    return this.entries.some(({ event }) => isOnEvent(event, personId));
  }

  /** An entry is in every bucket that it touches; only the first one within `interval` reports it. */
  isFirstBucketOf(entry, interval) {
    return (
      hasOverlap(entry, interval) &&
      getDayNumber(Math.max(entry.start, interval.start)) === this.dayNumber
    );
  }
}

function groupEventsByPerson(entries) {
  const eventsByPerson = new Map();
  for (const { event } of entries) {
    for (const personId of Object.keys(event.participants)) {
      if (!isOnEvent(event, personId)) continue;
      if (eventsByPerson.has(personId)) eventsByPerson.get(personId).push(event);
      else eventsByPerson.set(personId, [event]);
    }
  }
  return eventsByPerson;
}

/** Indexes events by day and, within each day, by person. */
export function createEventBuckets(events) {
  const entriesById = new Map();
  const buckets = new Map();
  const groupedBuckets = new Set();

  function removeEntry(entry) {
    entriesById.delete(entry.id);
    for (let day = getDayNumber(entry.start); day <= getDayNumber(entry.end - 1); day += 1) {
      const bucket = buckets.get(day);
      bucket.remove(entry);
      if (bucket.entries.length === 0) buckets.delete(day);
    }
  }

  function addEntry(entry) {
    entriesById.set(entry.id, entry);
    for (let day = getDayNumber(entry.start); day <= getDayNumber(entry.end - 1); day += 1) {
      if (!buckets.has(day)) buckets.set(day, new DayBucket(day));
      buckets.get(day).add(entry);
    }
  }

  function setRecord(eventId, event) {
    if (entriesById.has(eventId)) removeEntry(entriesById.get(eventId));
    if (event && !event.deleted) addEntry(createEventEntry(event));
  }

  /** Returns the non-empty buckets that touch `interval`, in order. Its bounds may be infinite. */
  function getBuckets({ start, end }) {
    const firstDay = getDayNumber(start);
    const lastDay = getDayNumber(end - 1);
    const dayCount = lastDay - firstDay + 1;
    if (dayCount > buckets.size) {
      return [...buckets.values()]
        .filter(({ dayNumber }) => dayNumber >= firstDay && dayNumber <= lastDay)
        .sort((first, second) => first.dayNumber - second.dayNumber);
    }
    const foundBuckets = [];
    for (let day = firstDay; day <= lastDay; day += 1) {
      if (buckets.has(day)) foundBuckets.push(buckets.get(day));
    }
    return foundBuckets;
  }

  function getEntries(interval) {
    return getBuckets(interval).flatMap((bucket) =>
      bucket.getSortedEntries().filter((entry) => bucket.isFirstBucketOf(entry, interval)),
    );
  }

  /** Groups `bucket` by person, and evicts the oldest grouping beyond MAX_GROUPED_BUCKET_COUNT. */
  function getGroupedPersonBookings(bucket, personId) {
    groupedBuckets.add(bucket);
    if (groupedBuckets.size > MAX_GROUPED_BUCKET_COUNT) {
      const [oldestBucket] = groupedBuckets;
      groupedBuckets.delete(oldestBucket);
      oldestBucket.clearGrouping();
    }
    return bucket.getPersonBookings(personId);
  }

  /** Runs for each participant of each visible event, so it avoids intermediate arrays. */
  function getBookings(interval, personId) {
    const bookings = [];
    const isLongInterval = interval.end - interval.start > MAX_GROUPED_DAY_COUNT * DAY_MS;
    for (const bucket of getBuckets(interval)) {
      const personBookings = isLongInterval
        ? bucket.filterPersonBookings(personId)
        : getGroupedPersonBookings(bucket, personId);
      for (const booking of personBookings) {
        if (bucket.isFirstBucketOf(booking, interval)) bookings.push(booking);
      }
    }
    return bookings.sort(compareEntries);
  }

  events.forEach((event) => setRecord(event.id, event));
  return { setRecord, getBuckets, getEntries, getBookings, getCount: () => entriesById.size };
}
