export * from './inviteCode.js';
export * from './inviteSchemas.js';
