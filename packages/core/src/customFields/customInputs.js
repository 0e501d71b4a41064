import { z } from 'zod';
import {
  createTextSchema,
  customValuesSchema,
  getCustomValueError,
  LIMITS,
} from '../records/index.js';
import { parseDecimal } from '../text/index.js';

const MAX_EXACT_DIGITS = 15;

function getLengthError({ name, type }, text) {
  if (type === 'number' && text.replace(/\D/g, '').length > MAX_EXACT_DIGITS) {
    return `${name} can have at most ${MAX_EXACT_DIGITS} digits`;
  }
  return createTextSchema(name, LIMITS.customTextLength).safeParse(text).error?.issues[0].message;
}

/** Returns `{ value, error }`. A blank input has neither. */
function parseCustomInput(fieldDef, input) {
  if (typeof input === 'boolean') return { value: input };
  const text = String(input ?? '').trim();
  if (text === '') return {};
  const value = fieldDef.type === 'number' ? parseDecimal(text) : text;
  return { value, error: getLengthError(fieldDef, text) ?? getCustomValueError(fieldDef, value) };
}

/**
 * The schema of a form's `custom` field, which starts as `storedValues` and collects typed text.
 * Untouched values pass through, so a deleted field or a removed option never blocks a save.
 */
export function createCustomInputSchema(fieldDefs, storedValues = {}) {
  return z
    .record(z.string(), z.unknown())
    .transform((inputs, context) => {
      const values = { ...storedValues };
      for (const fieldDef of fieldDefs) {
        const { id } = fieldDef;
        if (inputs[id] === storedValues[id]) continue;
        const { value, error } = parseCustomInput(fieldDef, inputs[id]);
        if (error) context.addIssue({ code: 'custom', path: [id], message: error });
        if (value === undefined) delete values[id];
        else values[id] = value;
      }
      return values;
    })
    .pipe(customValuesSchema);
}
