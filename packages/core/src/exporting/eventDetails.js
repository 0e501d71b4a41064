import { listCustomValues } from '../customFields/index.js';
import { PERSON_KIND_LABELS } from '../records/index.js';

const BOOKING_SUFFIXES = { confirmed: '', option: ', on option', released: ', released' };

function listParticipants(event, { people, personId, includePrivate }) {
  // The entries of a shared copy carry the names that its reader cannot look up.
  return Object.entries(event.participants).flatMap(([id, { name: sharedName, ...entry }]) => {
    const person = people.get(id);
    const name = person?.fullName ?? sharedName;
    const isListed = includePrivate || entry.booking === 'confirmed' || id === personId;
    if (!name || person?.deleted || !isListed) return [];
    return { id, name, email: (includePrivate && person?.email) || null, entry };
  });
}

/**
 * Returns the values of `event` that have no iCalendar property. Without `includePrivate` these are
 * what a talent may see: no agency-only notes, hidden fields, others' options or e-mail addresses.
 */
export function getEventDetails(event, options) {
  const { fieldDefs, includePrivate } = options;
  const listedFieldDefs = fieldDefs.filter(
    (fieldDef) => includePrivate || fieldDef.visibleToTalent,
  );
  return {
    status: event.status,
    timeZone: event.timeZone,
    notes: event.notes,
    agencyNotes: includePrivate ? event.agencyNotes : '',
    fields: listCustomValues(listedFieldDefs, event.custom).map(({ fieldDef, text }) => ({
      name: fieldDef.name,
      value: event.custom[fieldDef.id],
      text,
    })),
    participants: listParticipants(event, options),
  };
}

/** Returns the same details as text, for calendars other than Callboard. */
export function formatEventDetails({ notes, agencyNotes, fields, participants }) {
  const participantLines = participants.map(
    ({ name, entry }) =>
      `${name} (${entry.label || PERSON_KIND_LABELS[entry.role]}${BOOKING_SUFFIXES[entry.booking]})`,
  );
  const paragraphs = [
    notes,
    participantLines.join('\n'),
    fields.map(({ name, text }) => `${name}: ${text}`).join('\n'),
    agencyNotes && `Agency only: ${agencyNotes}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
