import { LIMITS, withDefaults } from '../../records/index.js';
import { getSizeDefinition } from '../../sizes/index.js';
import { collapseWhitespace } from '../../text/index.js';
import { quoteText, truncateText } from '../text.js';
import { containsName, joinName, NAME_TARGETS } from './joinName.js';

/** Stores `value` unless another column has set the field. Returns whether `person` holds it now. */
function assignValue(person, { target, fieldDef }, value) {
  if (target === 'tags') {
    const tags = [...new Set([...person.tags, ...value])];
    person.tags = tags.slice(0, LIMITS.tagCount);
    return tags.length <= LIMITS.tagCount;
  }
  if (target === 'measurements') {
    const sizes = Object.entries(value);
    return sizes.map(([key, size]) => assignValue(person, { target: key }, size)).every(Boolean);
  }
  const container =
    (fieldDef && person.custom) || (getSizeDefinition(target) ? person.sizes : person);
  const key = fieldDef?.id ?? target;
  container[key] ??= value;
  return container[key] === value;
}

function readName(entries) {
  const parts = {};
  for (const { column, cell } of entries) {
    if (NAME_TARGETS.includes(column.target)) parts[column.target] ??= String(cell);
  }
  const personalName = joinName(parts);
  return {
    fullName: personalName || collapseWhitespace(parts.company ?? ''),
    isCompany: !personalName,
  };
}

/**
 * Builds a person from the `{ column, cell }` entries of a row or card, with `parseEntry` in the
 * role of `parseCell`. Whatever no field takes goes to the notes. Returns `{ values, warnings }`.
 */
export function buildPerson(entries, defaultKind, parseEntry) {
  const rankedEntries = [...entries].sort(
    (first, second) => first.column.rank - second.column.rank,
  );
  const { fullName, isCompany } = readName(rankedEntries);
  const person = { fullName, sizes: {}, custom: {}, tags: [] };
  const warnings = [];

  /** Returns whether the fields of `person` hold all of the entry afterwards. */
  function storeEntry({ column, cell }) {
    if (column.target === 'notes' || column.target === 'unmatched') return false;
    if (NAME_TARGETS.includes(column.target)) return containsName(fullName, String(cell));
    const { value, error, isKeptInNotes } = parseEntry(column, cell);
    if (error)
      warnings.push(`${column.heading} ${quoteText(String(cell))} ${error}. Kept in the notes.`);
    const isStored = value === undefined || assignValue(person, column, value);
    return isStored && !error && !isKeptInNotes;
  }

  const storedEntries = new Set(rankedEntries.filter(storeEntry));
  const noteLines = [];
  const labelledLines = [];
  for (const entry of entries) {
    if (entry.column.target === 'notes') noteLines.push(entry.cell);
    else if (!storedEntries.has(entry))
      labelledLines.push(`${entry.column.heading}: ${entry.cell}`);
  }
  const notes = [...new Set([...noteLines, ...labelledLines])].join('\n');
  person.notes = truncateText(notes, LIMITS.notesLength);
  if (person.notes !== notes) {
    warnings.push(`The notes are cut to ${LIMITS.notesLength.toLocaleString('en')} characters.`);
  }
  person.kind ??= isCompany ? 'client' : defaultKind;
  return { values: withDefaults('people', person), warnings };
}
