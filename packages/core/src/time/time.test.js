import fc from 'fast-check';
import moment from 'moment';
import assert from 'node:assert/strict';
import { beforeEach, mock, test } from 'node:test';
import {
  addDays,
  addMonths,
  createAllDayInterval,
  createTimeFormat,
  formatDay,
  formatDayRange,
  formatFullDate,
  formatLongDay,
  formatRelativeDay,
  formatShortDay,
  getDayKey,
  getDayRange,
  getDayStart,
  getLocalInterval,
  getMonthGridRange,
  getWeekStart,
  listDays,
  listWeekdayNames,
} from './index.js';

const TIME_ZONES = [
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const { formatInterval, formatTimeRange } = createTimeFormat({ uses24HourClock: true });
const parseInterval = (start, end) => ({ start: Date.parse(start), end: Date.parse(end) });

mock.timers.enable({ apis: ['Date'], now: Date.UTC(2027, 0, 14) });
beforeEach(() => {
  process.env.TZ = 'Europe/Rome';
});

for (const timeZone of TIME_ZONES) {
  test(`getDayStart is the first instant of every day of a year in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    const { format } = new Intl.DateTimeFormat('sv', { timeZone });
    for (const dayKey of listDays('2027-01-01', 365)) {
      const dayStart = getDayStart(dayKey);
      const expectedDays = [addDays(dayKey, -1), dayKey];
      assert.deepEqual([format(dayStart - 1), format(dayStart)], expectedDays);
      assert.deepEqual([getDayKey(dayStart - 1), getDayKey(dayStart)], expectedDays);
    }
  });
}

test('an all-day interval covers the same dates in every time zone', () => {
  const property = fc.property(
    fc.constantFrom(...TIME_ZONES),
    fc.nat(730),
    fc.nat(13),
    (timeZone, offset, length) => {
      process.env.TZ = timeZone;
      const firstDay = addDays('2027-01-01', offset);
      const lastDay = addDays(firstDay, length);
      const interval = createAllDayInterval(firstDay, lastDay);
      assert.deepEqual(getDayRange(interval), { firstDay, lastDay });
      assert.deepEqual(getDayRange(getLocalInterval(interval)), { firstDay, lastDay });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('the grid of August 2027 starts on 26 July when weeks start on Monday', () => {
  assert.deepEqual(getMonthGridRange('2027-08-15', 1), { firstDay: '2027-07-26', dayCount: 42 });
});

test('the grid of August 2027 starts on 1 August when weeks start on Sunday', () => {
  assert.deepEqual(getMonthGridRange('2027-08-15', 0), { firstDay: '2027-08-01', dayCount: 35 });
});

test('a week can start on Saturday', () => {
  assert.equal(getWeekStart('2027-01-14', 6), '2027-01-09');
  assert.deepEqual(listWeekdayNames(6).slice(0, 3), ['Sat', 'Sun', 'Mon']);
});

test('addMonths clamps to the end of a shorter month', () => {
  assert.equal(addMonths('2027-01-31', 1), '2027-02-28');
});

test('formatDay adds the year only outside the current one', () => {
  assert.deepEqual(['2027-01-14', '2026-12-31'].map(formatDay), ['Thu 14 Jan', 'Thu 31 Dec 2026']);
});

test('formatDayRange names each month once', () => {
  assert.equal(formatDayRange('2027-01-14', '2027-01-16'), '14–16 Jan');
  assert.equal(formatDayRange('2027-01-30', '2027-02-02'), '30 Jan – 2 Feb');
});

test('formatRelativeDay uses the weekday beyond the adjacent days', () => {
  const names = listDays('2027-01-13', 4).map((dayKey) => formatRelativeDay(dayKey, '2027-01-14'));
  assert.deepEqual(names, ['Yesterday', 'Today', 'Tomorrow', 'Saturday']);
});

test('times follow the 12/24-hour setting', () => {
  const interval = parseInterval('2027-01-14T09:05', '2027-01-14T13:00');
  assert.equal(formatTimeRange(interval), '09:05–13:00');
  assert.equal(
    createTimeFormat({ uses24HourClock: false }).formatTimeRange(interval),
    '9:05 AM–1:00 PM',
  );
});

test('an interval that ends at midnight names one day', () => {
  assert.equal(
    formatInterval(parseInterval('2027-05-05T20:00', '2027-05-06T00:00')),
    'Wed 5 May, 20:00–00:00',
  );
});

test('an all-day interval names its inclusive last day', () => {
  assert.equal(
    formatInterval(createAllDayInterval('2027-06-10', '2027-06-11')),
    'Thu 10 Jun – Fri 11 Jun, all day',
  );
});

test('formatInterval uses the dates and times of the given time zone', () => {
  const interval = parseInterval('2027-01-14T22:00', '2027-01-15T02:00');
  assert.equal(formatInterval(interval), 'Thu 14 Jan, 22:00 – Fri 15 Jan, 02:00');
  assert.equal(formatInterval(interval, 'America/New_York'), 'Thu 14 Jan, 16:00–20:00');
});

test('the 12-hour clock calls midnight 12 AM and noon 12 PM', () => {
  const { formatHour } = createTimeFormat({ uses24HourClock: false });
  assert.deepEqual([0, 11, 12, 23].map(formatHour), ['12 AM', '11 AM', '12 PM', '11 PM']);
});

for (const [formatDayKey, pattern] of [
  [formatShortDay, 'ddd D'],
  [formatFullDate, 'D MMM YYYY'],
  [formatLongDay, 'dddd D MMMM YYYY'],
]) {
  test(`${formatDayKey.name} matches moment's "${pattern}" in every time zone`, () => {
    const dayKeys = fc.integer({ min: 0, max: 80_000 }).map((day) => addDays('1900-01-01', day));
    fc.assert(
      fc.property(dayKeys, fc.constantFrom(...TIME_ZONES), (dayKey, timeZone) => {
        process.env.TZ = timeZone;
        assert.equal(formatDayKey(dayKey), moment.utc(dayKey).format(pattern));
      }),
      { seed: 1 },
    );
  });
}
