import { createParticipant, withDefaults } from '@callboard/core/records';
import { createScheduleIndex } from '@callboard/core/schedule';

export const TEST_DAY = '2027-05-05';

/** Parses '2027-05-05T10:00', or '10:00' on TEST_DAY, in the current time zone. */
export function parseLocalTime(text) {
  return new Date(text.includes('T') ? text : `${TEST_DAY}T${text}`).getTime();
}

export function parseInterval(startText, endText) {
  return { start: parseLocalTime(startText), end: parseLocalTime(endText) };
}

/** `people` maps person ids to overrides of their participant entries. */
export function buildEvent(id, interval, { people = { amara: {} }, ...values } = {}) {
  const participants = Object.fromEntries(
    Object.entries(people).map(([personId, entry]) => [
      personId,
      createParticipant('talent', entry),
    ]),
  );
  const defaults = { id, title: id, typeId: 'shoot', createdAt: 0, deleted: false };
  return withDefaults('events', { ...defaults, ...interval, participants, ...values });
}

export function buildBookOut(id, interval, values) {
  return withDefaults('bookOuts', {
    id,
    personId: 'amara',
    deleted: false,
    ...interval,
    ...values,
  });
}

/** An in-memory store with the interface that the schedule index reads, plus `setRecord`. */
export function createMemoryStore({ events = [], bookOuts = [], people = [] }) {
  const collections = Object.fromEntries(
    Object.entries({ events, bookOuts, people }).map(([name, records]) => [
      name,
      {
        records: new Map(records.map((record) => [record.id, record])),
        version: 0,
        listeners: new Set(),
      },
    ]),
  );
  return {
    getRecord: (name, id) => collections[name].records.get(id),
    getRecords: (name) => collections[name].records,
    getVersion: (name) => collections[name].version,
    subscribe(name, listener) {
      collections[name].listeners.add(listener);
      return () => collections[name].listeners.delete(listener);
    },
    setRecord(name, id, current) {
      const collection = collections[name];
      const previous = collection.records.get(id);
      if (current) collection.records.set(id, current);
      else collection.records.delete(id);
      collection.version += 1;
      collection.listeners.forEach((listener) => listener([{ id, previous, current }]));
    },
  };
}

export function createSchedule(records) {
  const store = createMemoryStore(records);
  const index = createScheduleIndex(store);
  index.connect();
  return { index, store };
}
