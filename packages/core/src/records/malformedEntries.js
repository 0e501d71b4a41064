import { BOOKING_STATES, PERSON_KINDS } from './constants.js';

// These run for every document of a first sync, where the zod schemas would be too slow.
const isString = (value) => typeof value === 'string';
const isFieldValue = (value) =>
  isString(value) || Number.isFinite(value) || typeof value === 'boolean';
const hasRole = (entry) => PERSON_KINDS.includes(entry?.role) && isString(entry.label);
const isSlot = (slot) =>
  slot === null || (Number.isInteger(slot?.offsetMin) && Number.isInteger(slot.durationMin));

function isParticipant(entry) {
  return (
    hasRole(entry) &&
    BOOKING_STATES.includes(entry.booking) &&
    (entry.optionOrder === null || Number.isFinite(entry.optionOrder)) &&
    isSlot(entry.slot)
  );
}

const MAP_ENTRY_CHECKS = [
  ['participants', isParticipant],
  ['custom', isFieldValue],
];
const LIST_ITEM_CHECKS = [
  ['tags', isString],
  ['options', isString],
  ['defaultParticipants', (entry) => hasRole(entry) && isString(entry.personId)],
];

/** Rules cannot loop over maps or lists, so readers drop the entries that they cannot use. Mutates `record`. */
export function dropMalformedEntries(record) {
  for (const [field, isValid] of MAP_ENTRY_CHECKS) {
    if (!record[field] || Object.values(record[field]).every(isValid)) continue;
    record[field] = Object.fromEntries(
      Object.entries(record[field]).filter(([, entry]) => isValid(entry)),
    );
    if (field === 'participants') record.participantIds = Object.keys(record.participants);
  }
  for (const [field, isValid] of LIST_ITEM_CHECKS) {
    if (record[field]) record[field] = record[field].filter(isValid);
  }
}
