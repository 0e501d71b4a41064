export * from './photos.js';
export * from './roster.js';
