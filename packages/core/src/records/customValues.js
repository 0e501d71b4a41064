import { z } from 'zod';

const isoDateSchema = z.iso.date();

/** Returns the message for a value that does not match `fieldDef`, or null. */
export function getCustomValueError({ name, type, options }, value) {
  switch (type) {
    case 'number':
      return Number.isFinite(value) ? null : `${name} must be a number`;
    case 'date':
      return isoDateSchema.safeParse(value).success ? null : `${name} must be a date`;
    case 'select':
      return options.includes(value) ? null : `${name} must be one of its options`;
    case 'bool':
      return typeof value === 'boolean' ? null : `${name} must be yes or no`;
    default:
      return typeof value === 'string' ? null : `${name} must be text`;
  }
}
