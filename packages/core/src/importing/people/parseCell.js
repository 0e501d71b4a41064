import { emailSchema, LIMITS, NUMERIC_SIZE_KEYS, TEXT_SIZE_KEYS } from '../../records/index.js';
import { collapseWhitespace, foldText } from '../../text/index.js';
import { EXPONENT_NOTATION, normalizeNumberText } from './numberText.js';
import { inferCustomFormat, parseCustomCell } from './parseCustomCell.js';
import { inferSizeFormat, parseMeasurementsCell, parseSizeCell } from './parseSizeCell.js';

// A full list of tags is the longest valid cell.
const MAX_PARSED_LENGTH = 2 * LIMITS.tagCount * LIMITS.labelLength;
const PLACEHOLDER = /^(n\/?a|none|null|tb[acd]|[-–—?]+)$/i;
const KIND_PATTERNS = Object.entries({
  talent: /^(talents?|models?|modell?[aeio]s?|mannequins?|artists?|actors?|actress|new faces?)$/,
  staff: /^(staff|team|employees?|bookers?|agents?)$/,
  client: /^(client[eis]?|clientes|customers?|brands?|kunden?)$/,
  other: /^others?$/,
});
// Google joins several values of a cell with " ::: ".
const LIST_SEPARATOR = /:::|[;\n]/;
const TAG_TOKEN = /\s*"((?:[^"]|"")*)"\s*(?=[,;|\n]|$)|((?:(?!:::)[^,;|\n])+)(?::::)?/g;
const SYSTEM_GROUP = /^(\* )?(my ?contacts|starred( in android)?)$/i;

export function parseKind(text) {
  const word = foldText(text).replace(/\.$/, '');
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
}

function parseKindCell(text) {
  const value = parseKind(text);
  return value ? { value } : { error: 'is not talent, staff, client or other' };
}

function parsePhone(text) {
  if (EXPONENT_NOTATION.test(text)) return { error: 'has lost digits in the spreadsheet' };
  const [firstNumber, ...otherNumbers] = text.replace(/^tel:/i, '').split(LIST_SEPARATOR);
  const value = collapseWhitespace(normalizeNumberText(firstNumber));
  if (!/\p{Nd}/u.test(value) || value.length > LIMITS.phoneLength) {
    return { error: 'is not a phone number' };
  }
  return { value, isKeptInNotes: otherNumbers.length > 0 };
}

function parseEmail(text) {
  const words = text
    .replace(/^mailto:/i, '')
    .split(/:::|[\s,;<>]+/)
    .filter(Boolean);
  const value = words.find((word) => word.includes('@'));
  // In "zoe lund@example.com" the word with the @ is only a part of the address.
  const isWholeAddress = value === words[0] || text.includes(`<${value}>`);
  if (!isWholeAddress || !emailSchema.safeParse(value).success) {
    return { error: 'is not an e-mail address' };
  }
  return { value, isKeptInNotes: words.length > 1 };
}

function parseTags(text) {
  const value = [...text.matchAll(TAG_TOKEN)]
    .map(([, quoted, plain]) => collapseWhitespace(plain ?? quoted.replaceAll('""', '"')))
    .filter((tag) => tag && !SYSTEM_GROUP.test(tag));
  return value.some((tag) => tag.length > LIMITS.labelLength)
    ? { error: 'is too long' }
    : { value };
}

function parseTextSize(text) {
  const value = collapseWhitespace(text);
  return value.length > LIMITS.labelLength ? { error: 'is too long' } : { value };
}

const PARSERS_BY_TARGET = {
  kind: parseKindCell,
  phone: parsePhone,
  email: parseEmail,
  tags: parseTags,
  measurements: parseMeasurementsCell,
  ...Object.fromEntries(TEXT_SIZE_KEYS.map((key) => [key, parseTextSize])),
};

function parseText({ target, fieldDef }, text, format, isNumeric) {
  if (fieldDef) return parseCustomCell(fieldDef, text, format, isNumeric);
  if (text.length > MAX_PARSED_LENGTH) return { error: 'is too long' };
  return NUMERIC_SIZE_KEYS.includes(target)
    ? parseSizeCell(target, normalizeNumberText(text), format, isNumeric)
    : PARSERS_BY_TARGET[target](text, format);
}

/**
 * Parses a filled cell, a string or a number, for the target of `column`. Returns `{ value }` with
 * `isKeptInNotes` if the value is less than the whole cell, `{ error }` with the end of a sentence
 * about the cell, or `{ ambiguity }` with the question whose answer must be passed as `format`.
 */
export function parseCell(column, cell, format = column.format) {
  const text = String(cell);
  const result = parseText(column, text, format, typeof cell === 'number');
  return result.error && PLACEHOLDER.test(text) ? {} : result;
}

/** Returns the format that the heading or the `values` of `column` make certain, or undefined. */
export function inferFormat({ heading, fieldDef }, values) {
  return fieldDef ? inferCustomFormat(fieldDef, values) : inferSizeFormat(heading);
}
