export * from './customInputs.js';
export * from './customValues.js';
export * from './fieldDefs.js';
export * from './fieldForm.js';
