export * from './accountRules.js';
export * from './can.js';
export * from './grants.js';
export * from './syncSources.js';

// Exported by name, because `export *` would build the zod schemas before their first use.
export { grantsSchema } from './grantsSchema.js';
