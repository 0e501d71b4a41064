import { previewImport, readImportFile } from '@callboard/core/importing';
import { DEFAULT_EVENT_TYPES, withDefaults } from '@callboard/core/records';

export { createWorkbook } from './workbook.js';

export const NOW = Date.UTC(2027, 0, 8, 12);

const joinLines = (...lines) => `${lines.flat(Infinity).join('\r\n')}\r\n`;

export const createCard = (version, ...lines) =>
  joinLines('BEGIN:VCARD', `VERSION:${version}`, lines, 'END:VCARD');

/** Each array in `items` holds the lines of an event, and each string is a line of the calendar. */
export function createCalendar(...items) {
  const lines = items.map((item) =>
    Array.isArray(item) ? ['BEGIN:VEVENT', item, 'END:VEVENT'] : item,
  );
  return joinLines('BEGIN:VCALENDAR', 'VERSION:2.0', lines, 'END:VCALENDAR');
}

function indexRecords(collection, records) {
  const metadata = { deleted: false, revision: 1, updatedAt: NOW };
  return new Map(
    records.map((record) => [record.id, withDefaults(collection, { ...metadata, ...record })]),
  );
}

/** Returns the Maps that `previewImport` takes, from arrays of partial records. */
export function createAgencyRecords({ people = [], events = [], fieldDefs = [] } = {}) {
  return {
    people: indexRecords('people', people),
    events: indexRecords('events', events),
    eventTypes: indexRecords('eventTypes', DEFAULT_EVENT_TYPES),
    fieldDefs: indexRecords(
      'fieldDefs',
      fieldDefs.map((fieldDef) => ({ target: 'person', ...fieldDef })),
    ),
  };
}

/**
 * Reads and previews `content`, a string or bytes. Adds `values` and `records` for what is new, and
 * `messages`, a line for each problem.
 */
export async function previewFile(content, { choices, encoding, ...records } = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const source = await readImportFile(
    { size: bytes.length, readBytes: async () => bytes, encoding },
    NOW,
  );
  const preview = await previewImport(source, createAgencyRecords(records), choices);
  return {
    ...preview,
    values: preview.newRecords.map(({ values }) => values),
    records: preview.newRecords.map(({ id, values }) => ({ id, ...values })),
    messages: preview.problems.map(
      ({ severity, position, message }) => `${severity}, ${position.label}: ${message}`,
    ),
  };
}
