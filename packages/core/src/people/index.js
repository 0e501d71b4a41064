export * from './attendeeNotes.js';
export * from './contactUrls.js';
export * from './deletion.js';
export * from './photos.js';
export * from './roster.js';
export * from './tags.js';

// Exported by name, because `export *` would build the zod schemas before their first use.
export { createPersonFormSchema, getPersonFormValues } from './personForm.js';
