export * from './codec.js';
export * from './constants.js';
export * from './customValues.js';
export * from './limits.js';
export * from './mediaKeys.js';
export * from './recordSchemas.js';
export * from './recordValues.js';
export * from './valueSchemas.js';
