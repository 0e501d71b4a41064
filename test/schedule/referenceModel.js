import { BOOKING_STATES, DAY_MS, EVENT_STATUSES, MINUTE_MS } from '@callboard/core/records';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { buildBookOut, buildEvent } from './fixtures.js';

export const PERSON_IDS = ['amara', 'jonas', 'mei'];
export const DAY_COUNT = 7;

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Where the zone has DST, a transition falls in the week from `firstDay`. */
export const WEEKS = [
  { timeZone: 'America/Santiago', firstDay: '2027-04-01' },
  { timeZone: 'America/Santiago', firstDay: '2027-09-02' },
  { timeZone: 'Australia/Lord_Howe', firstDay: '2027-04-01' },
  { timeZone: 'Australia/Lord_Howe', firstDay: '2027-09-30' },
  { timeZone: 'Asia/Kathmandu', firstDay: '2027-12-29' },
  { timeZone: 'Europe/Rome', firstDay: '2027-10-28' },
  { timeZone: 'Pacific/Kiritimati', firstDay: '2028-02-26' },
  { timeZone: 'Pacific/Pago_Pago', firstDay: '2027-06-07' },
];

export function createTimedIntervalArbitrary(firstDay) {
  const length = fc.oneof(fc.integer({ min: 1, max: 16 }), fc.integer({ min: 1, max: 300 }));
  return fc.tuple(fc.noBias(fc.nat(DAY_COUNT * 96)), length).map(([offset, quarterCount]) => {
    const start = Date.parse(firstDay) + offset * QUARTER_HOUR_MS;
    return { start, end: start + quarterCount * QUARTER_HOUR_MS, allDay: false };
  });
}

/** Generates `[collection, id, record]` writes. Ids repeat, and an undefined record is a removal. */
export function createWritesArbitrary(firstDay) {
  const allDayInterval = fc.tuple(fc.nat(DAY_COUNT - 1), fc.nat(2)).map(([offset, extraDays]) => {
    const start = Date.parse(firstDay) + offset * DAY_MS;
    return { start, end: start + (extraDays + 1) * DAY_MS, allDay: true };
  });
  const interval = fc.oneof(createTimedIntervalArbitrary(firstDay), allDayInterval);
  const personId = fc.constantFrom(...PERSON_IDS);
  const recordId = fc.nat(14).map(String);
  const deleted = fc.constantFrom(false, false, false, true);
  const participant = fc.record({
    booking: fc.constantFrom(...BOOKING_STATES, 'option'),
    optionOrder: fc.nat(4),
    slot: fc.option(
      fc.record({
        offsetMin: fc.constantFrom(0, 240, 600, 2040),
        durationMin: fc.constantFrom(15, 300),
      }),
      { freq: 2 },
    ),
  });
  const eventValues = fc.record({
    people: fc.dictionary(personId, participant),
    status: fc.constantFrom(...EVENT_STATUSES),
    deleted,
  });
  const eventWrite = fc
    .tuple(recordId, interval, eventValues)
    .map((input) => ['events', input[0], buildEvent(...input)]);
  const write = fc.oneof(
    { weight: 8, arbitrary: eventWrite },
    fc
      .tuple(recordId, interval, fc.record({ personId, deleted }))
      .map((input) => ['bookOuts', input[0], buildBookOut(...input)]),
    fc.record({ id: personId, deleted }).map((person) => ['people', person.id, person]),
    fc.tuple(fc.constantFrom('events', 'bookOuts'), recordId),
  );
  return fc.array(write, { minLength: 5, maxLength: 30, size: 'max' });
}

/** A brute-force schedule. It scans every record, and resolves dates with moment-timezone's data. */
export function createReferenceModel(store, timeZone) {
  const listRecords = (collection) =>
    [...store.getRecords(collection).values()].filter((record) => !record.deleted);
  const toLocalTime = (wallTime) => moment.tz(moment.utc(wallTime).toArray(), timeZone).valueOf();
  const resolveTime = (record, time) => (record.allDay ? toLocalTime(time) : time);
  const createEntry = (record, { start, end } = record) => ({
    record,
    start: resolveTime(record, start),
    end: resolveTime(record, end),
  });

  function createBooking(event, [personId, { booking, optionOrder, slot }]) {
    const start = event.start + (slot?.offsetMin ?? 0) * MINUTE_MS;
    const times =
      slot && start < event.end
        ? { start, end: Math.min(start + slot.durationMin * MINUTE_MS, event.end) }
        : event;
    return { ...createEntry(event, times), personId, state: booking, optionOrder };
  }

  const events = listRecords('events');
  const bookings = [
    ...events.flatMap((event) =>
      Object.entries(event.participants).map((entry) => createBooking(event, entry)),
    ),
    ...listRecords('bookOuts').map((bookOut) => ({
      ...createEntry(bookOut),
      personId: bookOut.personId,
      state: 'unavailable',
    })),
  ].filter(
    ({ personId, state }) => state !== 'released' && !store.getRecord('people', personId)?.deleted,
  );

  return {
    events,
    activeBookings: bookings.filter(({ record }) => record.status !== 'cancelled'),
    listEventEntries: (personId) =>
      personId
        ? bookings.filter(
            (booking) => booking.personId === personId && booking.state !== 'unavailable',
          )
        : events.map((event) => createEntry(event)),
    getDayInterval: (dayKey) => ({
      start: toLocalTime(Date.parse(dayKey)),
      end: toLocalTime(Date.parse(dayKey) + DAY_MS),
    }),
  };
}
