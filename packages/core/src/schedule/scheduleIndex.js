import { isOnEvent, PERSON_KINDS } from '../records/index.js';
import { hasOverlap } from '../time/index.js';
import { createBookOutTable } from './bookOutTable.js';
import { compareEntries, createEventBooking, isCancelled } from './entries.js';
import { createEventBuckets } from './eventBuckets.js';

const TABLE_FACTORIES = { events: createEventBuckets, bookOuts: createBookOutTable };
const OBSERVED_COLLECTIONS = ['events', 'bookOuts', 'people'];

const isNameChange = ({ previous, current }) =>
  previous?.fullName !== current?.fullName || previous?.deleted !== current?.deleted;

/**
 * Indexes the events and book-outs of `store` for the current time zone. Each table is built on
 * first use and then updated per change. Every `interval` is `{start, end}` in instants, and every
 * result is sorted by start.
 */
export function createScheduleIndex(store) {
  const listeners = new Set();
  let tables = {};
  let version = 0;
  let nameVersion = 0;

  const getStoreVersion = () => OBSERVED_COLLECTIONS.map((name) => store.getVersion(name)).join();
  const initialStoreVersion = getStoreVersion();
  const getPersonName = (personId) => store.getRecord('people', personId)?.fullName;
  const isPersonDeleted = (personId) => store.getRecord('people', personId)?.deleted === true;

  function getTable(collection) {
    tables[collection] ??= TABLE_FACTORIES[collection](store.getRecords(collection));
    return tables[collection];
  }

  function notifyListeners() {
    version += 1;
    listeners.forEach((listener) => listener());
  }

  /** Starts following the store, and returns the function that stops it. */
  function connect() {
    if (getStoreVersion() !== initialStoreVersion) {
      tables = {};
      nameVersion += 1;
      notifyListeners();
    }
    const unsubscribers = OBSERVED_COLLECTIONS.map((collection) =>
      store.subscribe(collection, (changes) => {
        changes.forEach(({ id, current }) => tables[collection]?.setRecord(id, current));
        if (collection === 'people' && changes.some(isNameChange)) nameVersion += 1;
        notifyListeners();
      }),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Includes cancelled events. With `personId`, returns that person's bookings, in their slots. */
  function getEventEntries(interval, personId = null) {
    if (!personId) return getTable('events').getEntries(interval);
    return isPersonDeleted(personId) ? [] : getTable('events').getBookings(interval, personId);
  }

  function getBookOutEntries(interval, personId = null) {
    return getTable('bookOuts')
      .getBookings(interval, personId)
      .filter((booking) => !isPersonDeleted(booking.personId));
  }

  /** Returns the event entries followed by the book-out entries. */
  function getEntries(interval, personId = null) {
    return [...getEventEntries(interval, personId), ...getBookOutEntries(interval, personId)];
  }

  /** Returns what occupies the person: their book-outs and their non-cancelled events. */
  function getActiveBookings(interval, personId) {
    return getEntries(interval, personId)
      .filter((booking) => !isCancelled(booking))
      .sort(compareEntries);
  }

  /** Lists the participants of a saved or draft event who are neither released nor deleted. */
  function getActiveParticipantIds(event) {
    return Object.keys(event.participants).filter(
      (personId) => isOnEvent(event, personId) && !isPersonDeleted(personId),
    );
  }

  /** Orders by role, talents first, because the key order of a stored map is arbitrary. */
  function getSortedParticipantIds(event) {
    const getRoleOrder = (personId) => PERSON_KINDS.indexOf(event.participants[personId].role);
    return getActiveParticipantIds(event)
      .sort()
      .sort((firstId, secondId) => getRoleOrder(firstId) - getRoleOrder(secondId));
  }

  /** Omits hidden people. A shared copy carries the names that its reader cannot look up. */
  function getParticipantNames(event) {
    return getSortedParticipantIds(event).flatMap(
      (personId) => getPersonName(personId) ?? event.participants[personId].name ?? [],
    );
  }

  /** Returns everyone's bookings and book-outs, including cancelled events. */
  function getAllBookings(interval) {
    return getEventEntries(interval)
      .flatMap(({ event }) =>
        getActiveParticipantIds(event).map((personId) => createEventBooking(event, personId)),
      )
      .filter((booking) => hasOverlap(booking, interval))
      .concat(getBookOutEntries(interval))
      .sort(compareEntries);
  }

  return {
    connect,
    subscribe,
    getEventEntries,
    getBookOutEntries,
    getEntries,
    getActiveBookings,
    getAllBookings,
    getActiveParticipantIds,
    getSortedParticipantIds,
    getParticipantNames,
    getPersonName,
    getNameVersion: () => nameVersion,
    getVersion: () => version,
    getEventCount: () => getTable('events').getCount(),
    getDayBuckets: (interval) => getTable('events').getBuckets(interval),
  };
}
