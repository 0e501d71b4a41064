export * from './applyOperation.js';
export * from './checkOperation.js';
export * from './createPatch.js';
export * from './directWrite.js';
export { MAP_FIELDS } from './mergeRules.js';
export * from './operationSchema.js';
export * from './references.js';
export * from './refusals.js';
