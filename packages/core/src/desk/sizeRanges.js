import { CM_PER_INCH, isLengthSize, parseSize } from '../sizes/index.js';

const QUARTER_INCH_CM = CM_PER_INCH / 4;

/** Inches are shown to the nearest half, so 175 cm must match a bound of 5'9" (175.26 cm). */
function getTolerance(key, value) {
  const quarterInches = value / QUARTER_INCH_CM;
  const isInInches =
    isLengthSize(key) && Math.abs(quarterInches - Math.round(quarterInches)) < 1e-6;
  return isInInches ? QUARTER_INCH_CM : 0;
}

/** Converts the texts `{ min, max }` to `{ key, min, max, errors }`. A blank or invalid bound is open. */
export function parseSizeRange(key, texts, units) {
  const lower = parseSize(key, texts?.min ?? '', units);
  const upper = parseSize(key, texts?.max ?? '', units);
  const orderError = upper.value < lower.value ? 'Must not be below the minimum' : undefined;
  return {
    key,
    min: lower.value === undefined ? -Infinity : lower.value - getTolerance(key, lower.value),
    max:
      upper.value === undefined || orderError
        ? Infinity
        : upper.value + getTolerance(key, upper.value),
    errors: { min: lower.error, max: upper.error ?? orderError },
  };
}

/** Returns the ranges of `textsByKey` that have a bound. */
export function parseSizeRanges(textsByKey, units) {
  return Object.entries(textsByKey)
    .map(([key, texts]) => parseSizeRange(key, texts, units))
    .filter(({ min, max }) => min > -Infinity || max < Infinity);
}
