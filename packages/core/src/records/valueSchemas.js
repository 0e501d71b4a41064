import { z } from 'zod';
import { getIntervalError } from './intervalErrors.js';
import { LIMITS } from './limits.js';

// The first character excludes `__proto__` and the `__name__` form that Firestore reserves.
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/, 'Invalid id');

export function createTextSchema(label, maxLength) {
  return z
    .string()
    .max(maxLength, `${label} can have at most ${maxLength.toLocaleString('en')} characters`);
}

export function createRequiredTextSchema(label, maxLength) {
  return createTextSchema(label, maxLength).regex(/\S/, `${label} is required`);
}

export function createMapSchema(valueSchema, maxCount, pluralNoun) {
  return z
    .record(idSchema, valueSchema)
    .refine(
      (map) => Object.keys(map).length <= maxCount,
      `At most ${maxCount} ${pluralNoun} are allowed`,
    );
}

export function createListSchema(itemSchema, maxCount, pluralNoun) {
  return z.array(itemSchema).max(maxCount, `At most ${maxCount} ${pluralNoun} are allowed`);
}

export const emailSchema = createTextSchema('E-mail', LIMITS.emailLength).regex(
  /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/,
  'Enter a valid e-mail address',
);

export const typeIdSchema = z
  .string('Choose an event type')
  .min(1, 'Choose an event type')
  .pipe(idSchema);

export const mediaKeySchema = z
  .string()
  .regex(/^[\w-]{1,128}\/[\w-]{1,128}\/[\w-]{1,128}\.(jpg|png)$/, 'Invalid media key');

export const timeSchema = z
  .int('Choose a date and time')
  .min(LIMITS.earliestTime, 'Choose a date from 1970 onward')
  .max(LIMITS.latestTime, 'Choose a date before 2200');

export const customValuesSchema = createMapSchema(
  z.union([createTextSchema('A custom field', LIMITS.customTextLength), z.number(), z.boolean()]),
  LIMITS.customValueCount,
  'custom values',
);

export function createIntervalRefinement(maxDays) {
  return (interval, context) => {
    const message = getIntervalError(interval, maxDays);
    if (message) context.addIssue({ code: 'custom', path: ['end'], message });
  };
}
