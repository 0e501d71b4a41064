import { LIMITS, sizesSchema } from '../records/index.js';
import { collapseWhitespace } from '../text/index.js';
import { CM_PER_INCH, getSizeDefinition, INCHES_PER_FOOT } from './definitions.js';

const NUMBER = String.raw`(\d+(?:\.\d*)?)`;
const BARE_NUMBER = new RegExp(`^-?${NUMBER}$`);
const CENTIMETRES = new RegExp(`^${NUMBER} ?cm$`);
const METRES = new RegExp(String.raw`^${NUMBER} ?m(?: ?(\d\d)(?: ?cm)?)?$`);
const INCHES = new RegExp(`^${NUMBER} ?"$`);
const FEET_AND_INCHES = new RegExp(String.raw`^(\d) ?(?:'|(?:'[ ,-]*|["-] ?| )${NUMBER} ?["']?)$`);
const SHOE_SIZE = new RegExp(`^(?:eur? ?)?(-?${NUMBER})(?: ?eur?)?$`);
const FRACTIONS = { '¼': '.25', '½': '.5', '¾': '.75', '1/4': '.25', '1/2': '.5', '3/4': '.75' };

// No person is taller than this, so a bare height above it is in a smaller unit.
const MAX_HEIGHT = { metres: 2.5, feet: 8, inches: 96 };

const FORMAT_MESSAGES = {
  height: `Enter a height such as 178 or 5'10"`,
  length: 'Enter a size such as 82 cm or 32 in',
  number: 'Enter a size such as 39 or 39.5',
};

function normalizeNotation(text) {
  return text
    .toLowerCase()
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/ ?([¼½¾])|[ -]([13]\/4|1\/2)/g, (_, glyph, ratio) => FRACTIONS[glyph ?? ratio])
    .replace(/[‘’′´`]|(feet|foot|ft)\.?/g, "'")
    .replace(/[“”″]|''|(inches|inch|ins|in)\.?/g, '"')
    .replace(/centimet(re|er)s?|cms?\.?/g, 'cm')
    .replace(/met(re|er)s?/g, 'm');
}

function convertBareHeight(number, units) {
  if (number > 1 && number < MAX_HEIGHT.metres && !Number.isInteger(number)) return number * 100;
  if (units === 'metric' || number > MAX_HEIGHT.inches) return number;
  if (number > MAX_HEIGHT.feet) return number * CM_PER_INCH;
  // 5.9 can mean 5'9" or 5.9 feet.
  return Number.isInteger(number) ? number * INCHES_PER_FOOT * CM_PER_INCH : null;
}

function parseCentimetres(notation, type, units) {
  if (BARE_NUMBER.test(notation)) {
    if (type === 'height') return convertBareHeight(Number(notation), units);
    return Number(notation) * (units === 'imperial' ? CM_PER_INCH : 1);
  }
  const centimetreMatch = notation.match(CENTIMETRES);
  if (centimetreMatch) return Number(centimetreMatch[1]);
  const metreMatch = notation.match(METRES);
  if (metreMatch) return Number(metreMatch[1]) * 100 + Number(metreMatch[2] ?? 0);
  const inchMatch = notation.match(INCHES);
  if (inchMatch) return Number(inchMatch[1]) * CM_PER_INCH;
  const feetMatch = type === 'height' && notation.match(FEET_AND_INCHES);
  if (!feetMatch) return null;
  const inches = Number(feetMatch[2] ?? 0);
  if (inches >= INCHES_PER_FOOT) return null;
  return (Number(feetMatch[1]) * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

function parseShoeSize(notation) {
  const match = notation.match(SHOE_SIZE);
  return match && Number(match[1]);
}

function validateSize(key, value, messageSuffix = '') {
  const result = sizesSchema.shape[key].safeParse(value);
  return result.success ? { value } : { error: result.error.issues[0].message + messageSuffix };
}

/**
 * Reads a typed size. Returns `{ value }` in the stored unit, or `{ error }` with a message for the
 * user. Blank text gives `{ value: undefined }`. `units` applies only where `text` names no unit.
 */
export function parseSize(key, text, units) {
  const { type } = getSizeDefinition(key);
  const trimmed = collapseWhitespace(text);
  if (trimmed === '') return { value: undefined };
  if (type === 'text') return validateSize(key, trimmed);
  if (trimmed.length > LIMITS.labelLength) return { error: FORMAT_MESSAGES[type] };

  const notation = normalizeNotation(trimmed);
  const number =
    type === 'number' ? parseShoeSize(notation) : parseCentimetres(notation, type, units);
  if (number === null) return { error: FORMAT_MESSAGES[type] };
  // Three decimals hold any quarter inch exactly.
  return validateSize(key, Math.round(number * 1000) / 1000, type === 'number' ? '' : ' cm');
}
