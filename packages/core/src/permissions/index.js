export * from './accountRules.js';
export * from './can.js';
export * from './grants.js';
export * from './syncSources.js';
