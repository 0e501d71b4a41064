export * from './applyOperation.js';
export * from './checkOperation.js';
export * from './createPatch.js';
export * from './directWrite.js';
export { MAP_FIELDS } from './mergeRules.js';
export * from './references.js';
export * from './refusals.js';

// Exported by name, because `export *` would build the zod schemas before their first use.
export { operationSchema } from './operationSchema.js';
