import {
  createParticipant,
  DAY_MS,
  LIMITS,
  NUMERIC_SIZE_KEYS,
  TEXT_SIZE_KEYS,
} from '@callboard/core/records';
import { START } from '../../functions/support/index.js';

const createList = (count, createItem) =>
  Array.from({ length: count }, (_, index) => createItem(`key${index}`));
const createMap = (count, value) => Object.fromEntries(createList(count, (key) => [key, value]));

/** A case has `valid` and `invalid` values that differ only in what `name` describes. */
function createCase(field, validValue, invalidValue, name = field) {
  return { name, valid: { [field]: validValue }, invalid: { [field]: invalidValue } };
}

function createLimitCase(
  field,
  limit,
  createValue = (length) => 'é'.repeat(length),
  name = `${field} limit`,
) {
  return createCase(field, createValue(limit), createValue(limit + 1), name);
}

const createRequiredCases = (field, limit) => [
  createLimitCase(field, limit),
  createCase(field, 'x', ' ', `blank ${field}`),
];

const LOCATION_CASE = createLimitCase('location', LIMITS.locationLength);
const NOTES_CASE = createLimitCase('notes', LIMITS.notesLength);
const CUSTOM_CASE = createLimitCase('custom', LIMITS.customValueCount, (count) =>
  createMap(count, 1),
);
const END_CASE = createCase('end', START + 1, START, 'end not after start');
const ALL_DAY_CASE = {
  name: 'all-day times',
  valid: { allDay: true, start: DAY_MS, end: 2 * DAY_MS },
  invalid: { allDay: true, start: DAY_MS, end: 2 * DAY_MS + 1 },
};
const EVENT_AND_TEMPLATE_CASES = [
  LOCATION_CASE,
  NOTES_CASE,
  CUSTOM_CASE,
  createLimitCase('agencyNotes', LIMITS.notesLength),
  createCase('typeId', 'show', ''),
];

export const VALUE_CASES = {
  events: [
    ...EVENT_AND_TEMPLATE_CASES,
    ...createRequiredCases('title', LIMITS.titleLength),
    END_CASE,
    ALL_DAY_CASE,
    createLimitCase('end', START + LIMITS.eventDays * DAY_MS, Number),
    {
      name: 'earliest time',
      valid: { start: LIMITS.earliestTime, end: DAY_MS },
      invalid: { start: LIMITS.earliestTime - 1, end: DAY_MS },
    },
    {
      name: 'latest time',
      valid: { start: LIMITS.latestTime - 1, end: LIMITS.latestTime },
      invalid: { start: LIMITS.latestTime - 1, end: LIMITS.latestTime + 1 },
    },
    createCase('start', START, new Date(START).toISOString()),
    createCase('allDay', false, 'no'),
    createCase('status', 'draft', 'pencilled'),
    createLimitCase('timeZone', LIMITS.timeZoneLength),
    createLimitCase('importUid', LIMITS.importUidLength),
    createLimitCase('participants', LIMITS.participantCount, (count) =>
      createMap(count, createParticipant('talent')),
    ),
  ],
  people: [
    ...createRequiredCases('fullName', LIMITS.nameLength),
    NOTES_CASE,
    CUSTOM_CASE,
    createCase('kind', 'client', 'admin'),
    createCase('email', 'zoë+jobs@mail.example.com', 'zoe@example'),
    createLimitCase('email', LIMITS.emailLength, (length) => '@example.com'.padStart(length, 'a')),
    createLimitCase('phone', LIMITS.phoneLength),
    createLimitCase('tags', LIMITS.tagCount, (count) => createList(count, String)),
    createCase('sizes', { height_cm: 177.5 }, { weight_kg: 60 }, 'unknown size'),
    createCase('sizes', { height_cm: 177 }, { height_cm: '177' }, 'size as text'),
    createCase(
      'sizes',
      { shoe_eu: LIMITS.minimumSize },
      { shoe_eu: LIMITS.minimumSize - 0.5 },
      'minimum size',
    ),
    ...NUMERIC_SIZE_KEYS.map((key) =>
      createLimitCase('sizes', LIMITS.maximumSize, (size) => ({ [key]: size }), key),
    ),
    ...TEXT_SIZE_KEYS.map((key) =>
      createLimitCase(
        'sizes',
        LIMITS.labelLength,
        (length) => ({ [key]: 'x'.repeat(length) }),
        key,
      ),
    ),
  ],
  eventTypes: [
    ...createRequiredCases('name', LIMITS.labelLength),
    createCase('color', '#0b7A75', 'teal'),
  ],
  templates: [
    ...EVENT_AND_TEMPLATE_CASES,
    ...createRequiredCases('name', LIMITS.nameLength),
    createLimitCase('title', LIMITS.titleLength),
    createCase('defaultDurationMin', 1, 0),
    createLimitCase('defaultDurationMin', LIMITS.eventDays * 24 * 60, Number),
    createLimitCase('defaultParticipants', LIMITS.participantCount, (count) =>
      createList(count, (personId) => ({ personId, role: 'talent', label: '' })),
    ),
  ],
  fieldDefs: [
    ...createRequiredCases('name', LIMITS.labelLength),
    createCase('order', 1.5, 'first'),
    createCase('visibleToTalent', true, 'yes'),
    createLimitCase('options', LIMITS.optionCount, (count) => createList(count, String)),
    {
      name: 'select without options',
      valid: { type: 'select', options: ['Web'] },
      invalid: { type: 'select', options: [] },
    },
  ],
  bookOuts: [
    END_CASE,
    ALL_DAY_CASE,
    createLimitCase('note', LIMITS.bookOutNoteLength),
    createLimitCase('end', LIMITS.latestTime, Number),
  ],
  replies: [END_CASE, LOCATION_CASE, createCase('answer', 'declined', 'maybe')],
};
