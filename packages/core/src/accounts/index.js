export * from './authSchemas.js';
export * from './grantEditing.js';
export * from './lastAdmin.js';
