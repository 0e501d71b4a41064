import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '../records/index.js';
import { createAllDayInterval } from '../time/index.js';
import { getInitialTimes, moveStart, setAllDay, setTimeZone } from './eventTimes.js';

const createTimes = (start, end) => ({ start: Date.parse(start), end: Date.parse(end) });

beforeEach(() => {
  process.env.TZ = 'Europe/Rome';
});

test('a new event starts at the next full hour of the device clock', () => {
  process.env.TZ = 'Asia/Kathmandu';
  assert.deepEqual(getInitialTimes({}, Date.parse('2027-06-10T09:20')), {
    ...createTimes('2027-06-10T10:00', '2027-06-10T11:00'),
    allDay: false,
  });
});

test('a new all-day event without an end lasts one day', () => {
  const expected = createAllDayInterval('2027-06-10');
  assert.deepEqual(getInitialTimes({ start: expected.start, allDay: true }, 0), expected);
});

test('moving the start keeps the duration', () => {
  const times = createTimes('2027-06-10T10:00', '2027-06-10T11:30');
  const expected = createTimes('2027-12-01T14:00', '2027-12-01T15:30');
  assert.deepEqual(moveStart(times, expected.start), expected);
});

test('moving the start leaves an invalid end unchanged', () => {
  const times = createTimes('2027-06-10T14:00', '2027-06-10T13:00');
  const expected = createTimes('2027-06-10T10:00', '2027-06-10T13:00');
  assert.deepEqual(moveStart(times, expected.start), expected);
});

test('an event that ends at midnight becomes one whole day', () => {
  const times = { ...createTimes('2027-05-05T20:00', '2027-05-06T00:00'), allDay: false };
  assert.deepEqual(setAllDay(times, true), createAllDayInterval('2027-05-05'));
});

test('a job abroad becomes all-day on its own date', () => {
  const times = createTimes('2027-06-10T06:00+09:00', '2027-06-10T06:30+09:00');
  const event = { ...times, allDay: false, timeZone: 'Asia/Tokyo' };
  assert.deepEqual(setAllDay(event, true), createAllDayInterval('2027-06-10'));
});

test('turning all-day off and on keeps the dates in every zone', () => {
  const zones = fc.constantFrom('America/Santiago', 'Australia/Lord_Howe', 'Pacific/Auckland');
  const dayNumbers = fc.integer({ min: 20_000, max: 22_000 });
  const property = fc.property(zones, dayNumbers, fc.nat(13), (zone, dayNumber, extraDayCount) => {
    process.env.TZ = zone;
    const start = dayNumber * DAY_MS;
    const expected = { start, end: start + (extraDayCount + 1) * DAY_MS, allDay: true };
    assert.deepEqual(setAllDay(setAllDay(expected, false), true), expected);
  });
  fc.assert(property, { seed: 1 });
});

test('choosing a time zone keeps the clock readings', () => {
  const times = { ...createTimes('2027-06-10T10:00', '2027-06-10T12:00'), timeZone: null };
  assert.deepEqual(setTimeZone(times, 'America/New_York'), {
    ...createTimes('2027-06-10T14:00Z', '2027-06-10T16:00Z'),
    timeZone: 'America/New_York',
  });
});
