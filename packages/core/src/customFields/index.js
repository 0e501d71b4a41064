export * from './customValues.js';
export * from './fieldDefs.js';

// Exported by name, because `export *` would build the zod schemas before their first use.
export { createCustomInputSchema } from './customInputs.js';
export { createFieldFormSchema, toFieldFormValues } from './fieldForm.js';
