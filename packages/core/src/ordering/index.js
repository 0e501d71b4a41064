export * from './orderChanges.js';
