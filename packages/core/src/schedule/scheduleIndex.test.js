import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  buildEvent,
  createMemoryStore,
  createSchedule,
  parseInterval,
} from '../../../../test/schedule/fixtures.js';
import {
  createReferenceModel,
  createTimedIntervalArbitrary,
  createWritesArbitrary,
  DAY_COUNT,
  PERSON_IDS,
  WEEKS,
} from '../../../../test/schedule/referenceModel.js';
import { addDays, ALL_TIME, listDays } from '../time/index.js';
import {
  createScheduleIndex,
  getAgenda,
  getAvailability,
  getAvailabilityByPerson,
  getEventConflicts,
  getOptionRank,
} from './index.js';

const filterOverlapping = (entries, { start, end }) =>
  entries.filter((entry) => Math.max(entry.start, start) < Math.min(entry.end, end));

function sortEntries(entries) {
  return entries.sort(
    (first, second) =>
      first.start - second.start ||
      second.end - first.end ||
      first.record.id.localeCompare(second.record.id),
  );
}

function findOtherBookings(model, booking) {
  return filterOverlapping(model.activeBookings, booking).filter(
    (other) => other.personId === booking.personId && other.record !== booking.record,
  );
}

function checkAgainstModel({ timeZone, firstDay }, assertMatch) {
  process.env.TZ = timeZone;
  const property = fc.property(
    createWritesArbitrary(firstDay),
    createTimedIntervalArbitrary(firstDay),
    (writes, interval) => {
      const { index, store } = createSchedule({});
      for (const write of writes) {
        // Reading fills the lazy caches, which the write must then invalidate.
        for (const personId of [null, ...PERSON_IDS]) index.getActiveBookings(ALL_TIME, personId);
        store.setRecord(...write);
      }
      assertMatch(index, createReferenceModel(store, timeZone), interval);
    },
  );
  fc.assert(property, { seed: Date.parse(firstDay) / 1000 + timeZone.length, numRuns: 30 });
}

for (const week of WEEKS) {
  describe(`against brute force in ${week.timeZone} from ${week.firstDay}`, () => {
    test('entries in an interval, for everyone and by person', () => {
      checkAgainstModel(week, (index, model, interval) => {
        for (const personId of [null, ...PERSON_IDS]) {
          const expected = sortEntries(
            filterOverlapping(model.listEventEntries(personId), interval),
          );
          assert.deepEqual(
            index
              .getEventEntries(interval, personId)
              .map(({ event, start, end }) => [event, start, end]),
            expected.map(({ record, start, end }) => [record, start, end]),
          );
        }
      });
    });

    test('the agenda by day', () => {
      checkAgainstModel(week, (index, model, { start: now }) => {
        for (const personId of [null, ...PERSON_IDS]) {
          const expectedDays = listDays(addDays(week.firstDay, -1), DAY_COUNT + 7)
            .map((dayKey) => {
              const { start, end } = model.getDayInterval(dayKey);
              const entries = filterOverlapping(model.listEventEntries(personId), {
                start: Math.max(start, now),
                end,
              });
              return { dayKey, eventIds: sortEntries(entries).map(({ record }) => record.id) };
            })
            .filter(({ eventIds }) => eventIds.length > 0);
          assert.deepEqual(getAgenda(index, { now, personId }).days, expectedDays);
        }
      });
    });

    test('conflicts and their severity', () => {
      checkAgainstModel(week, (index, model) => {
        for (const event of model.events) {
          const expected = model.activeBookings
            .filter(({ record }) => record === event)
            .flatMap((booking) =>
              findOtherBookings(model, booking).map(({ personId, state, record }) => {
                const severity = [state, booking.state].includes('option') ? 'warning' : 'error';
                return `${personId} ${state} ${record.id} ${severity}`;
              }),
            );
          const actual = getEventConflicts(index, event).map(
            ({ personId, other, severity }) => `${personId} ${other.state} ${other.id} ${severity}`,
          );
          assert.deepEqual(actual.sort(), expected.sort());
        }
      });
    });

    test('option ranks', () => {
      checkAgainstModel(week, (index, model) => {
        const getSortKey = ({ optionOrder, record }) => `${optionOrder} ${record.id}`;
        for (const booking of model.activeBookings.filter(({ state }) => state !== 'unavailable')) {
          const rivals = findOtherBookings(model, booking).filter(
            ({ state }) => state === 'option',
          );
          const queue = [booking, ...rivals].map(getSortKey).sort();
          const expectedRank =
            booking.state === 'option' ? queue.indexOf(getSortKey(booking)) + 1 : null;
          assert.equal(getOptionRank(index, booking.record, booking.personId), expectedRank);
        }
      });
    });

    test('availability without the event being edited', () => {
      checkAgainstModel(week, (index, model, interval) => {
        const [editedEvent] = model.events;
        const availabilityByPerson = getAvailabilityByPerson(index, interval, editedEvent?.id);
        for (const personId of PERSON_IDS) {
          const states = findOtherBookings(model, {
            ...interval,
            personId,
            record: editedEvent,
          }).map(({ state }) => state.replace('confirmed', 'booked'));
          const expected = ['unavailable', 'booked', 'option'].find((state) =>
            states.includes(state),
          );
          assert.equal(availabilityByPerson.get(personId), expected);
          assert.equal(
            getAvailability(index, personId, interval, editedEvent?.id),
            expected ?? 'free',
          );
        }
      });
    });
  });
}

test('connect picks up a change made after the first read', () => {
  const store = createMemoryStore({});
  const index = createScheduleIndex(store);
  assert.equal(index.getEventCount(), 0);
  store.setRecord('events', 'shoot', buildEvent('shoot', parseInterval('10:00', '11:00')));
  index.connect();
  assert.equal(index.getEventCount(), 1);
});
