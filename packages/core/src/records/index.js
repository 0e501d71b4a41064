export * from './codec.js';
export * from './constants.js';
export * from './intervalErrors.js';
export * from './limits.js';
export * from './mediaKeys.js';
export * from './recordValues.js';

// Exported by name, because `export *` would build the zod schemas before their first use.
export { getCustomValueError } from './customValues.js';
export {
  bookOutSchema,
  eventSchema,
  eventTypeSchema,
  fieldDefSchema,
  participantSchema,
  personSchema,
  RECORD_SCHEMAS,
  sizesSchema,
  templateSchema,
  WRITABLE_COLLECTIONS,
} from './recordSchemas.js';
export {
  createRequiredTextSchema,
  createTextSchema,
  customValuesSchema,
  emailSchema,
  idSchema,
  mediaKeySchema,
} from './valueSchemas.js';
