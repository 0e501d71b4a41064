import { getSizeDefinition, SIZE_DEFINITIONS } from './definitions.js';
import { formatSize } from './formatSize.js';
import { parseSize } from './parseSize.js';

/** A length field shows its unit beside the text, so the text omits the inch mark. */
function formatInput(key, value, units) {
  const text = formatSize(key, value, units);
  return getSizeDefinition(key).type === 'length' ? text.replace('"', '') : text;
}

/** Returns the text of each size field of a form. */
export function formatSizeInputs(sizes, units) {
  return Object.fromEntries(
    SIZE_DEFINITIONS.map(({ key }) => [key, formatInput(key, sizes[key], units)]),
  );
}

/**
 * Returns `{ sizes, errors }`, both by size key. Displayed text is rounded, so a field that still
 * shows its value from `exactSizes` keeps that value instead of being parsed again.
 */
export function parseSizeInputs(inputs, units, exactSizes = {}) {
  const sizes = {};
  const errors = {};
  for (const { key } of SIZE_DEFINITIONS) {
    const isUnchanged = inputs[key] === formatInput(key, exactSizes[key], units);
    const { value, error } = isUnchanged
      ? { value: exactSizes[key] }
      : parseSize(key, inputs[key], units);
    if (error) errors[key] = error;
    else if (value !== undefined) sizes[key] = value;
  }
  return { sizes, errors };
}

/** Rewrites `{ units, inputs, exactSizes }` in `nextUnits`. Text that cannot be read stays as typed. */
export function convertSizeInputs({ units, inputs, exactSizes }, nextUnits) {
  const { sizes, errors } = parseSizeInputs(inputs, units, exactSizes);
  const nextInputs = formatSizeInputs(sizes, nextUnits);
  for (const key of Object.keys(errors)) nextInputs[key] = inputs[key];
  return { units: nextUnits, inputs: nextInputs, exactSizes: sizes };
}
