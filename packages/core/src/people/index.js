export * from './contactUrls.js';
export * from './deletion.js';
export * from './personForm.js';
export * from './photos.js';
export * from './roster.js';
export * from './tags.js';
