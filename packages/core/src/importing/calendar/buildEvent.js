import { ATTENDEE_LABELS, formatAttendee } from '../../people/index.js';
import {
  createParticipant,
  getCustomValueError,
  LIMITS,
  withDefaults,
} from '../../records/index.js';
import { foldText } from '../../text/index.js';
import { truncateText } from '../text.js';
import { convertDescription } from './description.js';
import { isZeroDuration } from './times.js';

const STATUSES = new Map([
  ['TENTATIVE', 'draft'],
  ['CANCELLED', 'cancelled'],
]);

const formatList = (label, items) => (items.length > 0 ? `${label}: ${items.join(', ')}` : '');

function linkParticipants(attendees, findPerson) {
  const participants = {};
  const unlinkedAttendees = [];
  for (const attendee of attendees.filter(({ hasDeclined }) => !hasDeclined)) {
    const person = findPerson(attendee);
    if (person) participants[person.id] = attendee.entry ?? createParticipant(person.kind);
    else unlinkedAttendees.push(attendee);
  }
  const declinedAttendees = attendees.filter(({ hasDeclined }) => hasDeclined);
  const noteLines = [
    formatList(ATTENDEE_LABELS.unlinked, unlinkedAttendees.map(formatAttendee).filter(Boolean)),
    formatList(ATTENDEE_LABELS.declined, declinedAttendees.map(formatAttendee)),
  ];
  return { participants, noteLines };
}

function linkFields(fields, fieldDefs) {
  const custom = {};
  const noteLines = [];
  for (const { name, value, text } of fields) {
    const fieldDef = fieldDefs.find((candidate) => foldText(candidate.name) === foldText(name));
    if (fieldDef && !getCustomValueError(fieldDef, value)) custom[fieldDef.id] = value;
    else noteLines.push(`${name}: ${text}`);
  }
  return { custom, noteLines };
}

/**
 * Builds the values that all occurrences of a parsed `event` share, which is all but the times.
 * Whatever no field takes goes to the agency-only notes. Returns `{ values, warnings }`.
 */
export function buildEvent(event, { findPerson, findType, defaultTypeId, fieldDefs }) {
  const { details, categories } = event;
  const people = linkParticipants(details?.participants ?? event.attendees, findPerson);
  const fields = linkFields(details?.fields ?? [], fieldDefs);
  const eventType = [...categories, event.title].map(findType).find(Boolean);
  const title = truncateText(event.title, LIMITS.titleLength);
  const location = truncateText(event.location, LIMITS.locationLength);

  const fullAgencyNotes = [
    title !== event.title && `Title: ${event.title}`,
    location !== event.location && `Location: ${event.location}`,
    details?.agencyNotes ?? convertDescription(event.description),
    ...people.noteLines,
    ...fields.noteLines,
    formatList(
      'Categories',
      categories.filter((name) => foldText(name) !== foldText(eventType?.name ?? '')),
    ),
    ...event.links,
  ]
    .filter(Boolean)
    .join('\n');
  const agencyNotes = truncateText(fullAgencyNotes, LIMITS.notesLength);

  const warnings = [
    !title && 'Has no title. Added as “Untitled”.',
    title !== event.title && 'The title is shortened. All of it is in the agency-only notes.',
    agencyNotes !== fullAgencyNotes &&
      `The description is cut to ${LIMITS.notesLength.toLocaleString('en')} characters.`,
    !event.start.isDate && isZeroDuration(event.duration) && 'Has no length. Added as one hour.',
    event.hasEmbeddedFile && 'Its attached file is not imported.',
  ];
  const values = withDefaults('events', {
    title: title || 'Untitled',
    typeId: eventType?.id ?? defaultTypeId,
    location,
    status: details?.status ?? STATUSES.get(event.status) ?? 'confirmed',
    notes: details?.notes ?? '',
    agencyNotes,
    custom: fields.custom,
    participants: people.participants,
  });
  return { values, warnings: warnings.filter(Boolean) };
}
