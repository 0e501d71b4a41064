export * from './fingerprint.js';
export * from './history.js';
export * from './messages.js';
export * from './redactName.js';
