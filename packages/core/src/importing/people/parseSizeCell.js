import { INCHES_PER_FOOT, parseSize } from '../../sizes/index.js';

const BARE_NUMBER = /^\d+([.,]\d+| ?[¼½¾]| \d\/\d)?$/;
const FEET_WITH_POINT = /^([3-7])(?:[.,](\d\d?))?$/;
// Separates the two notations of "178 / 5'10"", but not the fraction of "32 1/2".
const NOTATION_SEPARATOR = /\s*[(|]\s*|\s+\/\s*|\/(?![24]\b)/;

/** A number without a unit, up to this value, could be a child's centimetres or an adult's inches. */
const MAX_INCHES = {
  height_cm: 86,
  bust_cm: 60,
  chest_cm: 60,
  waist_cm: 52,
  hips_cm: 62,
  collar_cm: 24,
  inseam_cm: 42,
};

/** What to add to a shoe size to get the EU size, by the usual agency charts. */
const SHOE_OFFSETS = { ukWomen: 33, ukMen: 34, usWomen: 31, usMen: 33 };
const MIN_EU_SHOE = 16;

/** Returns the unit that `heading` names, or undefined. */
export function inferSizeFormat(heading) {
  const words = heading
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .toLowerCase();
  if (/\b(cms?|m|centimet(re|er)s|eur?)\b/.test(words)) return 'metric';
  if (/\bmm\b/.test(words)) return 'millimetres';
  return /\b(in|ins|inch|inches|ft|feet)\b|"/.test(words) ? 'imperial' : undefined;
}

function parseKnownSize(key, text, units) {
  const { value, error } = parseSize(key, text, units);
  return error || value === undefined
    ? { error: 'is not a size that Callboard can read' }
    : { value };
}

function parseFeet([, feet, fraction = '0'], format, isNumeric) {
  if (format === 'decimalFeet' || fraction === '0') {
    return parseKnownSize('height_cm', `${Number(`${feet}.${fraction}`) * INCHES_PER_FOOT} in`);
  }
  if (format !== 'feetAndInches') return { ambiguity: 'feetNotation' };
  // A numeric cell stores 5.10 as 5.1.
  if (isNumeric && fraction === '1') return { error: `could be ${feet}'1" or ${feet}'10"` };
  return parseKnownSize('height_cm', `${feet}'${fraction}"`);
}

function parseLength(key, text, format, isNumeric) {
  const feetMatch = key === 'height_cm' && format !== 'metric' && FEET_WITH_POINT.exec(text);
  if (feetMatch) return parseFeet(feetMatch, format, isNumeric);
  if (!BARE_NUMBER.test(text)) return parseKnownSize(key, text, 'metric');

  const number = parseFloat(text.replace(',', '.'));
  if (format === 'millimetres') return parseKnownSize(key, `${number / 10} cm`);
  const isInMetres = key === 'height_cm' && number < 3;
  if (!format && !isInMetres && number > 0 && number <= MAX_INCHES[key]) {
    return { ambiguity: 'lengthUnit' };
  }
  return parseKnownSize(key, text, format ?? 'metric');
}

function parseShoe(text, format) {
  const digits = text.replace(/\b(uk|us)|(uk|us)\b/i, '').trim();
  const result = parseKnownSize('shoe_eu', digits);
  const isEuSize = digits === text && (format === 'metric' || result.value >= MIN_EU_SHOE);
  if (result.error || isEuSize) return result;
  if (format === 'unconverted') return { isKeptInNotes: true };
  const offset = SHOE_OFFSETS[format];
  return offset
    ? { value: result.value + offset, isKeptInNotes: true }
    : { ambiguity: 'shoeScale' };
}

/** Parses a numeric size. The result is as for `parseCell`. */
export function parseSizeCell(key, text, format, isNumeric) {
  const [notation, ...otherNotations] = text.split(NOTATION_SEPARATOR);
  const result =
    key === 'shoe_eu' ? parseShoe(notation, format) : parseLength(key, notation, format, isNumeric);
  return otherNotations.length > 0 ? { ...result, isKeptInNotes: true } : result;
}

/** Parses "82-61-89" or "32/24/35 in" to `{ bust_cm, waist_cm, hips_cm }`. */
export function parseMeasurementsCell(text, format) {
  const unit = /(cm|in|")$/i.exec(text)?.[0] ?? '';
  const parts = text.split(/\s*[-–/x×]\s*/i);
  if (parts.length !== 3) return { error: 'is not three sizes such as 82-61-89' };
  const keys = ['bust_cm', 'waist_cm', 'hips_cm'];
  const results = parts.map((part, index) =>
    parseLength(keys[index], BARE_NUMBER.test(part) ? part + unit : part, format),
  );
  const failure = results.find(({ value }) => value === undefined);
  return (
    failure ?? { value: Object.fromEntries(keys.map((key, index) => [key, results[index].value])) }
  );
}
