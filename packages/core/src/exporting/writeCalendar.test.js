import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createAgencyRecords, NOW, previewFile } from '../../../../test/files/index.js';
import {
  BOOKING_STATES,
  createParticipant,
  DAY_MS,
  EVENT_STATUSES,
  MINUTE_MS,
  PERSON_KINDS,
  withDefaults,
} from '../records/index.js';
import { writeCalendar } from './index.js';

process.env.TZ = 'Pacific/Auckland';

const people = [
  { id: 'zoe', fullName: 'Zoë "Z" Lund', email: 'zoe@example.com' },
  { id: 'mei', fullName: 'Mei Kuroda' },
  { id: 'removed', fullName: 'Deleted Person', deleted: true },
];
const fieldDefs = [
  { id: 'rate', target: 'event', name: 'Rate', type: 'number' },
  { id: 'usage', target: 'event', name: 'Usage', type: 'text', visibleToTalent: true },
];

const createEvent = (values) => withDefaults('events', { id: 'job', typeId: 'shoot', ...values });

async function exportEvent(event, options) {
  const agency = createAgencyRecords({ people });
  const storedEvent = { revision: 1, updatedAt: NOW, ...event };
  return writeCalendar([storedEvent], { ...agency, fieldDefs, ...options });
}

const exportUnfolded = async (event, options) =>
  (await exportEvent(event, options)).replaceAll('\r\n ', '');

const FRAGMENTS = [...'",;:\\^na', 'Zoë', '良', '👩‍🔧', 'x y', '<br>', 'Casting'];
const createTextArbitrary = (fragments, minLength) =>
  fc.string({ unit: fc.constantFrom(...fragments), minLength, maxLength: 8 });
const notesArbitrary = createTextArbitrary([...FRAGMENTS, '\nEND:VEVENT\n'], 0);
const createRecord = (model, requiredKeys) =>
  fc.record(model, { requiredKeys, noNullPrototype: true });

const participantArbitrary = createRecord({
  role: fc.constantFrom(...PERSON_KINDS),
  label: createTextArbitrary(FRAGMENTS, 0),
  booking: fc.constantFrom(...BOOKING_STATES),
  optionOrder: fc.option(fc.nat()),
  slot: fc.option(
    createRecord({ offsetMin: fc.nat(10), durationMin: fc.integer({ min: 1, max: 60 }) }),
  ),
});
const eventArbitrary = fc
  .record({
    title: createTextArbitrary(FRAGMENTS, 1),
    typeId: fc.constantFrom('shoot', 'meeting'),
    allDay: fc.boolean(),
    offset: fc.integer({ min: -9000, max: 9000 }),
    length: fc.integer({ min: 1, max: 14 }),
    timeZone: fc.option(fc.constantFrom('Asia/Tokyo', 'Pacific/Auckland')),
    location: createTextArbitrary(FRAGMENTS, 0),
    status: fc.constantFrom(...EVENT_STATUSES),
    notes: notesArbitrary,
    agencyNotes: notesArbitrary,
    custom: createRecord({ rate: fc.integer(), usage: createTextArbitrary(FRAGMENTS, 1) }, []),
    participants: createRecord({ zoe: participantArbitrary, mei: participantArbitrary }, []),
  })
  .map(({ offset, length, ...values }) => {
    const unitMs = values.allDay ? DAY_MS : MINUTE_MS;
    const start = Date.UTC(2027, 0, 1) + offset * unitMs;
    return createEvent({ ...values, start, end: start + length * unitMs });
  });

const CASTING = createEvent({
  title: 'Casting',
  start: Date.UTC(2027, 5, 10, 10),
  end: Date.UTC(2027, 5, 10, 12),
  notes: 'Bring heels',
  agencyNotes: 'Client pays late',
  custom: { rate: 98_765, usage: 'Web' },
  participants: {
    zoe: createParticipant('talent'),
    mei: createParticipant('talent', {
      booking: 'option',
      slot: { offsetMin: 30, durationMin: 15 },
    }),
  },
});

test('an export imports back to the same values', async () => {
  const property = fc.asyncProperty(
    eventArbitrary,
    fc.constantFrom(undefined, 'zoe'),
    async (event, personId) => {
      const content = await exportEvent(event, { includePrivate: true, personId });
      const { records } = await previewFile(content, { people, fieldDefs });
      assert.deepEqual(records, [{ ...event, importUid: 'job@callboard' }]);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 150 });
});

test('an export links people by name in an agency with other ids', async () => {
  const otherPeople = people.map((person) => ({ ...person, id: `other-${person.id}` }));
  const { values } = await previewFile(await exportEvent(CASTING), { people: otherPeople });
  assert.deepEqual(Object.keys(values[0].participants), ['other-zoe']);
});

test('an export adds nothing to its own agency, even after the event was edited', async () => {
  const events = [{ ...CASTING, title: 'Renamed', start: 0 }];
  assert.deepEqual(
    (await previewFile(await exportEvent(CASTING), { people, events })).newRecords,
    [],
  );
});

test('the UID is stable and the sequence rises with each edit', async () => {
  const content = await exportEvent({ ...CASTING, title: 'Renamed', revision: 4 });
  assert.match(content, /\r\nUID:job@callboard\r\n.*\r\nSEQUENCE:4\r\n/);
});

test('agency-only details are left out unless asked for', async () => {
  const content = await exportUnfolded(CASTING);
  assert.match(content, /DESCRIPTION:Bring heels\\n\\nZoë "Z" Lund \(Talent\)\\n\\nUsage: Web\r/);
  assert.doesNotMatch(content, /pays late|98765|mei|zoe@example/i);
});

test('hidden and deleted people are never listed', async () => {
  const participants = {
    hidden: createParticipant('talent'),
    removed: createParticipant('talent'),
  };
  assert.doesNotMatch(
    await exportUnfolded({ ...CASTING, participants }, { includePrivate: true }),
    /hidden|removed|Deleted/,
  );
});

test("a person's schedule has their call time, and an option is tentative", async () => {
  const content = await exportEvent(CASTING, { personId: 'mei' });
  assert.match(content, /DTSTART:20270610T103000Z\r\nDTEND:20270610T104500Z/);
  assert.match(content, /STATUS:TENTATIVE/);
});

test('a carriage return in a title starts no line', async () => {
  assert.match(await exportEvent({ ...CASTING, title: 'A\rSTATUS:X' }), /SUMMARY:A\\nSTATUS:X\r\n/);
});
