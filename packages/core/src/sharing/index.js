export * from './sharedCopies.js';
