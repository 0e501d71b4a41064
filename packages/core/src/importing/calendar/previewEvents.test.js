import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCalendar, previewFile } from '../../../../../test/files/index.js';
import { createParticipant } from '../../records/index.js';

const TIMES = ['DTSTART:20270610T100000Z', 'DTEND:20270610T110000Z'];
const INTERVAL = { start: Date.UTC(2027, 5, 10, 10), end: Date.UTC(2027, 5, 10, 11) };
const people = [
  { id: 'zoe', fullName: 'Zoë Lund', email: 'zoe@example.com' },
  { id: 'harbor', fullName: 'Harbor', kind: 'client', email: 'hv@example.com' },
  { id: 'ida', fullName: 'Ida Berg', email: 'parent@example.com' },
  { id: 'eva', fullName: 'Eva Berg', email: 'parent@example.com' },
];

async function readEvent(lines, choices) {
  const { values } = await previewFile(createCalendar(['UID:a', ...TIMES, ...lines]), {
    people,
    choices,
  });
  return values[0];
}

for (const [line, expected] of [
  ['STATUS:TENTATIVE', 'draft'],
  ['STATUS:cancelled', 'cancelled'],
  ['SEQUENCE:0', 'confirmed'],
]) {
  test(`reads ${line} as ${expected}`, async () =>
    assert.equal((await readEvent([line])).status, expected));
}

for (const [lines, expected] of [
  [['SUMMARY:Fitting for the show'], 'fitting'],
  [['SUMMARY:Fitting', 'CATEGORIES:Blue,CASTING'], 'casting'],
  [['SUMMARY:Showroom'], 'meeting'],
]) {
  test(`gives ${lines.join(' ')} the type ${expected}`, async () => {
    assert.equal((await readEvent(lines, { typeId: 'meeting' })).typeId, expected);
  });
}

test('links attendees by e-mail, in the role of their kind', async () => {
  const { participants } = await readEvent([
    'ATTENDEE:MAILTO:Zoe@Example.com',
    'ATTENDEE;EMAIL=hv@example.com:urn:uuid:1',
  ]);
  assert.deepEqual(participants, {
    zoe: createParticipant('talent'),
    harbor: createParticipant('client'),
  });
});

test('links a shared e-mail only with a matching name', async () => {
  const { participants } = await readEvent([
    'ATTENDEE;CN=Eva Berg:mailto:parent@example.com',
    'ATTENDEE:mailto:parent@example.com',
  ]);
  assert.deepEqual(Object.keys(participants), ['eva']);
});

test('notes unknown and declined attendees instead of booking them', async () => {
  const event = await readEvent([
    'ATTENDEE;CN=Max:mailto:max@example.com',
    'ATTENDEE;PARTSTAT=DECLINED:mailto:zoe@example.com',
  ]);
  assert.deepEqual(event.participants, {});
  assert.equal(
    event.agencyNotes,
    'Not in People: Max (max@example.com)\nDeclined: zoe@example.com',
  );
});

test('puts the description in the agency-only notes', async () => {
  const { notes, agencyNotes } = await readEvent([
    'DESCRIPTION:Rate 900\\, <net>',
    'BEGIN:VALARM',
    'DESCRIPTION:Alarm',
    'END:VALARM',
  ]);
  assert.deepEqual([notes, agencyNotes], ['', 'Rate 900, <net>']);
});

test('converts a Google description to plain text', async () => {
  const { agencyNotes } = await readEvent([
    'DESCRIPTION:<b>Hair &amp\\; make-up</b><br><a href="https://example.com/1">Brief</a>',
  ]);
  assert.equal(agencyNotes, 'Hair & make-up\nBrief (https://example.com/1)');
});

test('keeps all of a long title in the agency-only notes', async () => {
  const { title, agencyNotes } = await readEvent([`SUMMARY:${'a'.repeat(130)}`]);
  assert.deepEqual([title.length, agencyNotes], [120, `Title: ${'a'.repeat(130)}`]);
});

for (const [lines, expected] of [
  [[], 'Has no start.'],
  [['DTSTART:20270230T100000Z'], 'Has a date or time that does not exist.'],
  [['DTSTART;TZID=Studio time:20270610T100000'], 'Its time zone “Studio time” is unknown.'],
  [['DTSTART:20270610T100000Z', 'DTEND:20270610T090000Z'], 'End must be after the start.'],
  [['DTSTART:20270610T100000Z', 'DURATION:P15D'], 'An event can last at most 14 days.'],
  [[...TIMES, 'no separator'], 'This event is damaged.'],
]) {
  test(`reports "${expected}" and reads the other event`, async () => {
    const { values, messages } = await previewFile(
      createCalendar(['UID:a', 'SUMMARY:A', ...lines], ['UID:b', 'SUMMARY:B', ...TIMES]),
    );
    assert.deepEqual(messages, [`error, Event 1: ${expected}`]);
    assert.equal(values.length, 1);
  });
}

test('takes the latest revision of an event', async () => {
  const { values } = await previewFile(
    createCalendar(
      ['UID:a', 'SEQUENCE:2', 'SUMMARY:New', ...TIMES],
      ['UID:a', 'SUMMARY:Old', ...TIMES],
    ),
  );
  assert.deepEqual(
    values.map(({ title }) => title),
    ['New'],
  );
});

test('keeps different events that share a UID', async () => {
  const { values } = await previewFile(
    createCalendar(['UID:a', 'SUMMARY:A', ...TIMES], ['UID:a', 'SUMMARY:B', ...TIMES]),
  );
  assert.equal(values.length, 2);
});

test('adds nothing on a second import, even after the events were edited', async () => {
  const calendar = createCalendar(
    ['UID:a', ...TIMES, 'RRULE:FREQ=DAILY;COUNT=3'],
    ['SUMMARY:No UID', ...TIMES],
  );
  const events = (await previewFile(calendar)).records.map((event) => ({
    ...event,
    title: 'Edited',
    start: 0,
  }));
  const { newRecords, duplicates } = await previewFile(calendar, { events });
  assert.deepEqual([newRecords.length, duplicates.length], [0, 4]);
});

for (const [description, attendee, expectedNewCount] of [
  ['skips an event that was already typed in', 'zoe', 0],
  ['adds an event with the same title and time for someone else', 'hv', 1],
]) {
  test(description, async () => {
    const events = [
      {
        id: 'typed',
        title: 'Fitting',
        ...INTERVAL,
        participants: { zoe: createParticipant('talent') },
      },
    ];
    const calendar = createCalendar([
      'UID:a',
      'SUMMARY:fitting',
      ...TIMES,
      `ATTENDEE:mailto:${attendee}@example.com`,
    ]);
    assert.equal(
      (await previewFile(calendar, { people, events })).newRecords.length,
      expectedNewCount,
    );
  });
}
