import { createParticipant, isOnEvent, withDefaults } from '../records/index.js';

// Allow-lists: a field that is added to a record stays private until it is named here.
const METADATA_FIELDS = [
  'id',
  'agencyId',
  'createdBy',
  'createdAt',
  'updatedAt',
  'revision',
  'deleted',
  'deletedAt',
  'lastOperationId',
];
const EVENT_FIELDS = [
  'title',
  'typeId',
  'start',
  'end',
  'allDay',
  'timeZone',
  'location',
  'status',
  'notes',
  'attachments',
];
const PROFILE_FIELDS = [
  'kind',
  'fullName',
  'phone',
  'email',
  'sizes',
  'photoKeys',
  'coverPhotoKey',
  'accountState',
];

/** Whether the server keeps copies for `person`. A disabled account keeps them but cannot read them. */
export function receivesCopies(person) {
  return Boolean(person) && !person.deleted && ['active', 'disabled'].includes(person.accountState);
}

export function isSharedField(fieldDef) {
  return Boolean(fieldDef) && !fieldDef.deleted && fieldDef.visibleToTalent;
}

export function getEventCopyId(eventId, personId) {
  return `${eventId}_${personId}`;
}

function pickSharedFields(record, fields) {
  return Object.fromEntries([...METADATA_FIELDS, ...fields].map((field) => [field, record[field]]));
}

function pickSharedCustomValues(record, target, fieldDefs) {
  return Object.fromEntries(
    Object.entries(record.custom).filter(([fieldId]) => {
      const fieldDef = fieldDefs.get(fieldId);
      return isSharedField(fieldDef) && fieldDef.target === target;
    }),
  );
}

function buildSharedParticipants(event, readerId, people) {
  const participants = {};
  for (const [personId, { role, label, booking, slot }] of Object.entries(event.participants)) {
    const person = people.get(personId);
    if (!person || person.deleted) continue;
    const name = person.fullName;
    if (personId === readerId) {
      participants[personId] = createParticipant(role, { name, label, booking, slot });
    } else if (booking === 'confirmed') {
      participants[personId] = createParticipant(role, { name });
    }
  }
  return participants;
}

/**
 * Returns the copy of `event` that `personId` may read, or null if there must be none.
 * `people` and `fieldDefs` are Maps by id that hold at least the records that `event` names.
 */
export function buildEventCopy({ event, personId, people, fieldDefs }) {
  if (!event || event.deleted || !isOnEvent(event, personId)) return null;
  if (!receivesCopies(people.get(personId))) return null;
  const participants = buildSharedParticipants(event, personId, people);
  return withDefaults('events', {
    ...pickSharedFields(event, EVENT_FIELDS),
    custom: pickSharedCustomValues(event, 'event', fieldDefs),
    participants,
    participantIds: event.participantIds.filter((id) => Object.hasOwn(participants, id)),
    personId,
    shared: true,
  });
}

/** Returns the copy of their own record that `person` may read, or null if there must be none. */
export function buildProfileCopy({ person, fieldDefs }) {
  if (!receivesCopies(person)) return null;
  return withDefaults('people', {
    ...pickSharedFields(person, PROFILE_FIELDS),
    custom: pickSharedCustomValues(person, 'person', fieldDefs),
    personId: person.id,
    shared: true,
  });
}
