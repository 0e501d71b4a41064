import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  buildBookOut,
  buildEvent,
  createSchedule,
  parseInterval,
  parseLocalTime,
  TEST_DAY,
} from '../../../../test/schedule/fixtures.js';
import {
  ALL_TIME,
  createAllDayInterval,
  createTimeFormat,
  getTimeOnDay,
  listDays,
} from '../time/index.js';
import {
  describeEntry,
  formatDaySummary,
  getAgenda,
  getAllDayBlocks,
  getCardTimes,
  getColumnPosition,
  getDaySummary,
  getPastAgenda,
  getPlannerBlocks,
  getPlannerStartHour,
  getSchedulerBlocks,
  getSchedulerRowIds,
  getTitleMinute,
  groupEventIdsByType,
} from './index.js';

const PLANNER = { maxLaneCount: 3, minMinutes: 45 };
const SCHEDULER = { dayCount: 1, dayWidth: 1000, minBlockWidth: 50, maxLaneCount: 4 };
const timeFormat = createTimeFormat({ uses24HourClock: true });

const getRowBlocks = (index, span) =>
  getSchedulerBlocks(index, ['amara'], { ...SCHEDULER, ...span })[0];

function assertDaysInEveryView(index, candidateDays, expectedDays) {
  const agendaDays = getAgenda(index, { now: 0 }).days.map(({ dayKey }) => dayKey);
  const checksByView = {
    upcoming: (dayKey) => agendaDays.includes(dayKey),
    planner: (dayKey) =>
      getAllDayBlocks(index, { ...PLANNER, dayKey }).length +
        getPlannerBlocks(index, { dayKey, ...PLANNER }).length >
      0,
    scheduler: (firstDay) => getRowBlocks(index, { firstDay }).length > 0,
    calendar: (dayKey) => getDaySummary(index, dayKey).marks.length > 0,
  };
  for (const [view, hasEvent] of Object.entries(checksByView)) {
    assert.deepEqual(candidateDays.filter(hasEvent), expectedDays, view);
  }
}

beforeEach(() => {
  process.env.TZ = 'Europe/Rome';
});

for (const [dayKey, utcTime] of [
  ['2027-03-28', '08:00'],
  ['2027-10-31', '09:00'],
]) {
  test(`10:00 on the DST transition of ${dayKey} is ${utcTime}Z and lies on the 10:00 line`, () => {
    const start = getTimeOnDay(dayKey, 600);
    const { index } = createSchedule({
      events: [buildEvent('shoot', { start, end: getTimeOnDay(dayKey, 720) })],
    });
    assert.equal(start, Date.parse(`${dayKey}T${utcTime}Z`));
    assert.equal(getPlannerBlocks(index, { dayKey, ...PLANNER })[0].start, 600);
    assert.equal(
      getRowBlocks(index, { firstDay: dayKey })[0].start,
      Math.round(getColumnPosition(600) * SCHEDULER.dayWidth),
    );
  });
}

for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`an all-day event created in Paris is on 10 June only in ${timeZone}`, () => {
    process.env.TZ = 'Europe/Paris';
    const events = [buildEvent('show', createAllDayInterval('2027-06-10'))];
    process.env.TZ = timeZone;
    assertDaysInEveryView(createSchedule({ events }).index, listDays('2027-06-08', 5), [
      '2027-06-10',
    ]);
  });
}

test('an event from 20:00 to 00:00 is not on the next day', () => {
  const { index } = createSchedule({
    events: [buildEvent('party', parseInterval('20:00', '2027-05-06T00:00'))],
  });
  assertDaysInEveryView(index, listDays('2027-05-04', 3), ['2027-05-05']);
});

test('an event across a month boundary is on its days in both months', () => {
  const { index } = createSchedule({
    events: [buildEvent('trip', parseInterval('2027-01-30T10:00', '2027-02-02T18:00'))],
  });
  assertDaysInEveryView(index, listDays('2027-01-28', 8), listDays('2027-01-30', 4));
});

test('an event moves from the agenda to the past when it ends', () => {
  const interval = parseInterval('2027-01-30T10:00', '2027-02-02T18:00');
  const { index } = createSchedule({ events: [buildEvent('trip', interval)] });
  const getDays = (getList, now) => getList(index, { now, personId: 'amara', limit: 10 }).days;
  assert.deepEqual(getDays(getAgenda, interval.end - 1), [
    { dayKey: '2027-02-02', eventIds: ['trip'] },
  ]);
  assert.deepEqual(getDays(getPastAgenda, interval.end - 1), []);
  assert.deepEqual(getDays(getAgenda, interval.end), []);
  assert.deepEqual(getDays(getPastAgenda, interval.end), [
    { dayKey: '2027-01-30', eventIds: ['trip'] },
  ]);
});

test('the agenda stops at its limit and reports whether more days follow', () => {
  const events = listDays(TEST_DAY, 3).map((dayKey) =>
    buildEvent(dayKey, createAllDayInterval(dayKey)),
  );
  const { index } = createSchedule({ events });
  const pages = [2, 3].map((limit) => getAgenda(index, { now: 0, limit }));
  assert.deepEqual(
    pages.map(({ days, hasMore }) => [days.length, hasMore]),
    [
      [2, true],
      [3, false],
    ],
  );
});

test('a short booking before midnight grows to its minimum size within its own day', () => {
  const { index } = createSchedule({
    events: [buildEvent('call', parseInterval('23:50', '23:55'))],
  });
  const [plannerBlock] = getPlannerBlocks(index, { dayKey: TEST_DAY, ...PLANNER });
  const [schedulerBlock] = getRowBlocks(index, { firstDay: TEST_DAY, dayCount: 3 });
  assert.deepEqual([plannerBlock.start, plannerBlock.end], [1395, 1440]);
  assert.deepEqual([schedulerBlock.start, schedulerBlock.end], [950, 1000]);
});

test('the Planner opens at 08:00 unless that would hide the now line', () => {
  const { index } = createSchedule({});
  const getHour = (time) =>
    getPlannerStartHour(index, { dayKey: TEST_DAY, now: parseLocalTime(time) });
  assert.deepEqual(['05:30', '10:00', '19:15', '2027-05-04T19:15'].map(getHour), [5, 8, 16, 8]);
});

test('the Planner opens another day near its first event', () => {
  const { index } = createSchedule({
    events: [buildEvent('gala', parseInterval('20:00', '23:00'))],
  });
  assert.equal(getPlannerStartHour(index, { dayKey: TEST_DAY, now: 0 }), 17);
});

test('booked people are those with an event or a book-out in the interval', () => {
  const interval = parseInterval('10:00', '11:00');
  const { index } = createSchedule({
    events: [
      buildEvent('shoot', interval),
      buildEvent('later', parseInterval('11:00', '12:00'), { people: { jonas: {} } }),
    ],
    bookOuts: [buildBookOut('dentist', interval, { personId: 'mei' })],
  });
  const people = ['amara', 'jonas', 'mei'].map((id) => ({ id, kind: 'talent' }));
  const rowIds = getSchedulerRowIds(index, people, { rowLimit: 2, bookedInterval: interval });
  assert.deepEqual(rowIds, ['amara', 'mei']);
});

test('all-day entries beyond the lane limit fold into the last lane', () => {
  const events = ['a', 'b', 'c', 'd'].map((id) => buildEvent(id, createAllDayInterval(TEST_DAY)));
  const { index } = createSchedule({ events });
  const blocks = getAllDayBlocks(index, { ...PLANNER, dayKey: TEST_DAY });
  const idsByLane = blocks.map(({ items }) => items.map(({ entry }) => entry.id));
  assert.deepEqual(idsByLane, [['a'], ['b'], ['c', 'd']]);
});

for (const [topMinute, expectedMinute] of [
  [480, 600],
  [720, 720],
  [950, 915],
]) {
  test(`scrolled to minute ${topMinute}, a block from 600 to 960 has its title at ${expectedMinute}`, () => {
    const titleMinute = getTitleMinute({ start: 600, end: 960 }, { ...PLANNER, topMinute });
    assert.equal(titleMinute, expectedMinute);
  });
}

test('the Scheduler lists talents first, up to the row limit', () => {
  const { index } = createSchedule({});
  const kindsById = { atelier: 'client', bea: 'staff', jonas: 'talent', mei: 'talent' };
  const people = Object.entries(kindsById).map(([id, kind]) => ({ id, kind }));
  assert.deepEqual(getSchedulerRowIds(index, people, { rowLimit: 3 }), ['jonas', 'mei', 'bea']);
});

test('groups hold only the filtered person’s events, by type', () => {
  const interval = parseInterval('10:00', '11:00');
  const { index } = createSchedule({
    events: [
      buildEvent('lookbook', interval),
      buildEvent('runway', interval, { typeId: 'show' }),
      buildEvent('denim', interval, { people: { jonas: {} } }),
    ],
  });
  assert.deepEqual(Object.fromEntries(groupEventIdsByType(index, ALL_TIME, 'amara')), {
    shoot: ['lookbook'],
    show: ['runway'],
  });
});

test('a day’s summary marks a type as cancelled only if all its events are', () => {
  const interval = parseInterval('10:00', '11:00');
  const { index } = createSchedule({
    events: [
      buildEvent('beauty', interval, { status: 'cancelled' }),
      buildEvent('lookbook', interval),
      buildEvent('runway', interval, { typeId: 'show', status: 'cancelled' }),
    ],
  });
  const summary = getDaySummary(index, TEST_DAY);
  assert.deepEqual(summary.marks, [
    { typeId: 'shoot', status: 'confirmed' },
    { typeId: 'show', status: 'cancelled' },
  ]);
  assert.equal(formatDaySummary(summary), '3 events, 2 cancelled');
});

test('a card shows the part of a multi-day event that is on its day', () => {
  const interval = parseInterval('10:00', '2027-05-07T18:00');
  const lines = [...listDays(TEST_DAY, 3), undefined].map((dayKey) =>
    getCardTimes(interval, dayKey, timeFormat).join(' / '),
  );
  assert.deepEqual(lines, [
    '10:00 / 1 of 3',
    'All day / 2 of 3',
    'Until / 18:00 / 3 of 3',
    '5 May / 10:00 / 3 days',
  ]);
});

test('a block’s accessible name has its call time, status, rank and conflict', () => {
  const people = { amara: { booking: 'option', slot: { offsetMin: 30, durationMin: 15 } } };
  const { index } = createSchedule({
    people: [{ id: 'amara', fullName: 'Amara Okafor' }],
    events: [buildEvent('Casting', parseInterval('10:00', '12:00'), { people, status: 'draft' })],
    bookOuts: [buildBookOut('holiday', createAllDayInterval(TEST_DAY))],
  });
  const names = index
    .getActiveBookings(ALL_TIME, 'amara')
    .map((booking) => describeEntry(index, booking, timeFormat).accessibleName);
  assert.deepEqual(names, [
    'Amara Okafor · Unavailable, All day, Option conflict',
    'Casting, 10:30–10:45, Draft, 1st option, Option conflict',
  ]);
});
