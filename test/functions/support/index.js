export * from './agency.js';
export * from './backend.js';
export * from './operations.js';
export * from './linkedRecords.js';
