import {
  CM_PER_INCH,
  getSizeDefinition,
  INCHES_PER_FOOT,
  isLengthSize,
  SIZE_DEFINITIONS,
} from './definitions.js';

const STORED_PRECISION_CM = 0.001;

/** Rounds to half an inch, unless the value was entered in quarter inches. */
function convertToInches(centimetres) {
  const inches = centimetres / CM_PER_INCH;
  const quarterInches = Math.round(inches * 4) / 4;
  const isExact = Math.abs(quarterInches * CM_PER_INCH - centimetres) < STORED_PRECISION_CM;
  return isExact ? quarterInches : Math.round(inches * 2) / 2;
}

/** Formats a stored size as `178`, `5'10"` or `32"`. `units` is 'metric' or 'imperial'. */
export function formatSize(key, value, units) {
  if (value === undefined) return '';
  if (!isLengthSize(key)) return String(value);
  if (units === 'metric') return String(Math.round(value * 10) / 10);
  const inches = convertToInches(value);
  if (getSizeDefinition(key).type === 'length') return `${inches}"`;
  return `${Math.floor(inches / INCHES_PER_FOOT)}'${inches % INCHES_PER_FOOT}"`;
}

/** As `formatSize`, with 'cm' after a metric length. */
export function formatSizeWithUnit(key, value, units) {
  const text = formatSize(key, value, units);
  return text && units === 'metric' && isLengthSize(key) ? `${text} cm` : text;
}

/** Returns the definitions for which `sizes` has a value. */
export function getPresentSizeDefinitions(sizes) {
  return SIZE_DEFINITIONS.filter(({ key }) => sizes[key] !== undefined && sizes[key] !== '');
}
