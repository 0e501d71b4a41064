import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCalendar, previewFile } from '../../../../../test/files/index.js';

process.env.TZ = 'Europe/Rome';

const CUSTOM_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:Customized Time Zone',
  'BEGIN:STANDARD',
  'DTSTART:16010101T000000',
  'TZOFFSETFROM:+0430',
  'TZOFFSETTO:+0430',
  'END:STANDARD',
  'END:VTIMEZONE',
];

const formatTime = (time) => new Date(time).toISOString().slice(0, 16);
const createEvent = (...lines) => ['UID:a', 'SUMMARY:Job', ...lines];

async function listStarts(...items) {
  const { values } = await previewFile(createCalendar(...items));
  return values.map(({ start }) => formatTime(start));
}

for (const [parameters, expected, calendarLines = []] of [
  [';TZID=Eastern Standard Time', '18:00'],
  [';TZID=America/Denver', '20:00'],
  [';TZID=/mozilla.org/20050126_1/Asia/Kathmandu', '08:15'],
  [';TZID="(UTC-08:00) Pacific Time (US & Canada)"', '21:00'],
  [';TZID=(GMT+01:00) Amsterdam, Berlin, Rome', '12:00'],
  [';TZID="(UTC) Dublin, Edinburgh, Lisbon, London"', '13:00'],
  [';TZID=GMT-0330', '17:30'],
  [';TZID=Customized Time Zone', '09:30', CUSTOM_ZONE],
  ['', '05:00', ['X-WR-TIMEZONE:Asia/Tokyo']],
  ['', '12:00'],
]) {
  test(`reads 14:00${parameters} as ${expected}Z`, async () => {
    const starts = await listStarts(
      ...calendarLines,
      createEvent(`DTSTART${parameters}:20260908T140000`),
    );
    assert.deepEqual(starts, [`2026-09-08T${expected}`]);
  });
}

for (const lines of [
  ['DTSTART;VALUE=DATE:20250610', 'DTEND;VALUE=DATE:20250611'],
  ['DTSTART;VALUE=DATE:20250610', 'DTEND;VALUE=DATE:20250610'],
  ['DTSTART:20250610'],
  [
    'DTSTART;TZID=Pacific/Auckland:20250610T000000',
    'DTEND;TZID=Pacific/Auckland:20250611T000000',
    'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
  ],
]) {
  test(`reads ${lines.join(' ')} as 10 June only`, async () => {
    const { values } = await previewFile(createCalendar(createEvent(...lines)));
    const { start, end, allDay } = values[0];
    assert.deepEqual([start, end, allDay], [Date.UTC(2025, 5, 10), Date.UTC(2025, 5, 11), true]);
  });
}

test('counts the days of a duration by the clock', async () => {
  const { values } = await previewFile(
    createCalendar(createEvent('DTSTART;TZID=Europe/Rome:20270327T100000', 'DURATION:P1DT1H')),
  );
  assert.equal(formatTime(values[0].end), '2027-03-28T09:00');
});

test('keeps the zone only of an event abroad', async () => {
  const events = ['Asia/Tokyo', 'Europe/Paris'].map((zone) => [
    `UID:${zone}`,
    `DTSTART;TZID=${zone}:20270610T100000`,
  ]);
  const { values } = await previewFile(createCalendar(...events));
  assert.deepEqual(
    values.map(({ timeZone }) => timeZone),
    ['Asia/Tokyo', null],
  );
});

const ROME_START = 'DTSTART;TZID=Europe/Rome:20270326T100000';

for (const [description, lines, expected] of [
  [
    'keeps the clock time across DST',
    [ROME_START, 'RRULE:FREQ=DAILY;COUNT=3'],
    ['03-26T09', '03-27T09', '03-28T08'],
  ],
  [
    'includes the UNTIL instant',
    [ROME_START, 'RRULE:FREQ=DAILY;UNTIL=20270327T090000Z'],
    ['03-26T09', '03-27T09'],
  ],
  [
    'includes the UNTIL date',
    [ROME_START, 'RRULE:FREQ=DAILY;UNTIL=20270327'],
    ['03-26T09', '03-27T09'],
  ],
  [
    'leaves out excluded instants and dates',
    [
      ROME_START,
      'RRULE:FREQ=DAILY;COUNT=4',
      'EXDATE:20270326T090000Z,20270328T080000Z',
      'EXDATE;VALUE=DATE:20270327',
    ],
    ['03-29T08'],
  ],
  [
    'adds extra dates once',
    [ROME_START, 'RDATE:20270326T090000Z', 'RDATE;VALUE=PERIOD:20270401T070000Z/PT2H'],
    ['03-26T09', '04-01T07'],
  ],
  [
    'skips months without the date',
    ['DTSTART:20270131T100000Z', 'RRULE:FREQ=MONTHLY;COUNT=2'],
    ['01-31T10', '03-31T10'],
  ],
  [
    'skips years without 29 February',
    ['DTSTART;VALUE=DATE:20240229', 'RRULE:FREQ=YEARLY'],
    ['02-29T00'],
  ],
  [
    'finds the last Friday',
    [ROME_START, 'RRULE:FREQ=MONTHLY;BYDAY=-1FR;COUNT=2'],
    ['03-26T09', '04-30T08'],
  ],
  [
    'ends an all-day series at Outlook’s local midnight',
    ['DTSTART;VALUE=DATE:20270110', 'RRULE:FREQ=DAILY;UNTIL=20270110T230000Z'],
    ['01-10T00', '01-11T00'],
  ],
]) {
  test(`a series ${description}`, async () => {
    const starts = await listStarts(createEvent(...lines));
    assert.deepEqual(
      starts.map((start) => start.slice(5, 13)),
      expected,
    );
  });
}

test('ignores spaces at the ends of lines', async () => {
  const starts = await listStarts(
    createEvent('DTSTART:20270326 ', 'RRULE:FREQ=WEEKLY;COUNT=2;BYDAY=FR '),
  );
  assert.deepEqual(starts, ['2027-03-26T00:00', '2027-04-02T00:00']);
});

test('applies a moved occurrence that precedes its series', async () => {
  const starts = await listStarts(
    createEvent('RECURRENCE-ID:20270327T090000Z', 'DTSTART:20270327T150000Z'),
    createEvent(ROME_START, 'RRULE:FREQ=DAILY;COUNT=2'),
  );
  assert.deepEqual(starts, ['2027-03-26T09:00', '2027-03-27T15:00']);
});

test('applies a change to this and later occurrences', async () => {
  const starts = await listStarts(
    createEvent(ROME_START, 'RRULE:FREQ=DAILY;COUNT=3'),
    createEvent('RECURRENCE-ID;RANGE=THISANDFUTURE:20270327T090000Z', 'DTSTART:20270327T110000Z'),
  );
  assert.deepEqual(starts, ['2027-03-26T09:00', '2027-03-27T11:00', '2027-03-28T10:00']);
});

test('expands an endless series to a year ahead and says so', async () => {
  const { values, messages } = await previewFile(
    createCalendar(createEvent('DTSTART;VALUE=DATE:20270101', 'RRULE:FREQ=DAILY')),
  );
  assert.equal(formatTime(values.at(-1).start), '2028-01-08T00:00');
  assert.deepEqual(messages, ['warning, Event 1: Repeats are imported up to 8 Jan 2028.']);
});

for (const rule of ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', 'FREQ=DAILY;INTERVAL=7;BYDAY=MO']) {
  test(`reports ${rule}, which never recurs`, async () => {
    const { values, messages } = await previewFile(
      createCalendar(createEvent(ROME_START, 'DURATION:PT1H', `RRULE:${rule}`)),
    );
    assert.equal(values.length, 1);
    assert.match(messages[0], /Only its first date is added/);
  });
}
