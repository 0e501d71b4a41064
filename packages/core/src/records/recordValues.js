import { EVENT_TYPE_COLORS } from './constants.js';
import { RECORD_SCHEMAS } from './recordSchemas.js';

const DEFAULT_VALUES = {
  events: {
    allDay: false,
    timeZone: null,
    location: '',
    status: 'confirmed',
    notes: '',
    agencyNotes: '',
    custom: {},
    importUid: null,
    participants: {},
    attachments: {},
  },
  people: {
    kind: 'talent',
    phone: null,
    email: null,
    photoKeys: [],
    coverPhotoKey: null,
    sizes: {},
    tags: [],
    notes: '',
    custom: {},
  },
  eventTypes: { color: EVENT_TYPE_COLORS.Blue },
  templates: {
    title: '',
    location: '',
    defaultDurationMin: 60,
    notes: '',
    agencyNotes: '',
    custom: {},
    defaultParticipants: [],
  },
  fieldDefs: { options: [], order: 0, visibleToTalent: false },
  bookOuts: { allDay: false, note: '' },
  replies: {},
};

export function withDefaults(collection, values) {
  return { ...DEFAULT_VALUES[collection], ...values };
}

export function getWritableFields(collection) {
  return Object.keys(RECORD_SCHEMAS[collection].shape);
}

/** Drops metadata, derived fields and `undefined` values from `record`. */
export function pickWritableValues(collection, record) {
  const presentFields = getWritableFields(collection).filter(
    (field) => record[field] !== undefined,
  );
  return Object.fromEntries(presentFields.map((field) => [field, record[field]]));
}

export function createParticipant(role, overrides) {
  return { role, label: '', booking: 'confirmed', optionOrder: null, slot: null, ...overrides };
}

/** Lists the keys of `participants` in order of addition, which Firestore keeps only in `participantIds`. */
export function listParticipantIds({ participants, participantIds = [] }) {
  const storedIds = participantIds.filter((personId) => Object.hasOwn(participants, personId));
  return [...new Set([...storedIds, ...Object.keys(participants)])];
}

/** A released participant stays in the map but no longer counts as on the event. */
export function isOnEvent(event, personId) {
  const entry = event.participants[personId];
  return entry !== undefined && entry.booking !== 'released';
}

export function getReplyId(eventId, personId) {
  return `${eventId}_${personId}`;
}
