import { formatCustomValue } from '@callboard/core/customFields';
import { MAP_FIELDS } from '@callboard/core/operations';
import { formatSizeWithUnit, getSizeDefinition } from '@callboard/core/sizes';

const RECORD_NOUNS = {
  events: 'event',
  people: 'person',
  eventTypes: 'event type',
  templates: 'template',
  fieldDefs: 'custom field',
  bookOuts: 'book-out',
  replies: 'reply',
};
const KIND_LABELS = { create: 'New', update: 'Edited', delete: 'Deleted', restore: 'Restored' };

// A field without a label is not typed by the user, and is left out.
const FIELD_LABELS = {
  title: 'Title',
  name: 'Name',
  fullName: 'Name',
  kind: 'Kind',
  phone: 'Phone',
  email: 'E-mail',
  location: 'Location',
  timeZone: 'Time zone',
  status: 'Status',
  notes: 'Notes',
  note: 'Note',
  agencyNotes: 'Agency-only notes',
  tags: 'Tags',
  color: 'Colour',
  defaultDurationMin: 'Duration in minutes',
  target: 'Field for',
  type: 'Type',
  options: 'Options',
  visibleToTalent: 'Visible to talent',
  answer: 'Answer',
};

const isBlank = (value) => value === undefined || value === null || value.length === 0;

export function getEntryAction({ operation: { kind, collection } }) {
  return kind in KIND_LABELS
    ? `${KIND_LABELS[kind]} ${RECORD_NOUNS[collection]}`
    : 'Unreadable change';
}

/** Returns an update's patch, or a create's values in the same form. */
function listChanges({ patch, values = {} }) {
  if (patch) return patch;
  const { name, fullName, title, typeId, start } = values;
  const orderedValues = { name, fullName, title, typeId, start, ...values };
  return Object.entries(orderedValues).flatMap(([field, value]) => {
    if (!MAP_FIELDS.includes(field)) return isBlank(value) ? [] : { path: [field], value };
    return Object.entries(value).map(([key, entry]) => ({ path: [field, key], value: entry }));
  });
}

function formatValue(value) {
  if (isBlank(value)) return '(cleared)';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return [value].flat().join(', ');
}

function formatParticipant({ role, label, booking, slot }) {
  const callTime = slot && `${slot.durationMin} min, ${slot.offsetMin} min after the start`;
  return [role, label, booking, callTime].filter(Boolean).join(', ') || 'booking changed';
}

function describeChange({ action, path: [field, key, entryField], value }, { store, units }) {
  const getName = (personId) => store.getRecord('people', personId)?.fullName ?? 'A person';
  switch (field) {
    case 'typeId':
      return `Type: ${store.getRecord('eventTypes', value)?.name ?? 'a new type'}`;
    case 'participants':
      if (action === 'unset') return `${getName(key)}: taken off`;
      return `${getName(key)}: ${formatParticipant(entryField ? { [entryField]: value } : value)}`;
    case 'defaultParticipants':
      return `People: ${formatValue(value.map(({ personId }) => getName(personId)))}`;
    case 'custom': {
      const fieldDef = store.getRecord('fieldDefs', key);
      const text =
        fieldDef && !isBlank(value) ? formatCustomValue(fieldDef, value) : formatValue(value);
      return `${fieldDef?.name ?? 'Custom field'}: ${text}`;
    }
    case 'sizes': {
      const text = isBlank(value) ? formatValue(value) : formatSizeWithUnit(key, value, units);
      return `${getSizeDefinition(key).label}: ${text}`;
    }
    case 'photoKeys':
    case 'attachments':
      return action === 'remove' || action === 'unset' ? 'Photo removed' : 'Photo added';
    default:
      if (!(field in FIELD_LABELS)) return null;
      return `${FIELD_LABELS[field]}: ${formatValue(value)}${action === 'remove' ? ' (removed)' : ''}`;
  }
}

/** Returns what the user entered, one line a field. `context` is `{ store, units, formatInterval }`. */
export function describeEntryChanges({ operation }, context) {
  if (operation.kind === 'unreadable') return [operation.text];
  const changes = listChanges(operation);
  const getValue = (field) => changes.find(({ path }) => path[0] === field)?.value;
  const formatTimes = (start) =>
    `When: ${context.formatInterval({ start, end: getValue('end'), allDay: getValue('allDay') })}`;
  return changes
    .map((change) =>
      change.path[0] === 'start' ? formatTimes(change.value) : describeChange(change, context),
    )
    .filter(Boolean);
}

export function getEntryHeading(entry) {
  return [getEntryAction(entry), entry.label].filter(Boolean).join(': ');
}

export function formatEntriesAsText(entries, context) {
  return entries
    .map((entry) => [getEntryHeading(entry), ...describeEntryChanges(entry, context)].join('\n'))
    .join('\n\n');
}
