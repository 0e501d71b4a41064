export * from './writeArchives.js';
export * from './extensions.js';
export { formatTags, isBuiltInHeading } from './personColumns.js';
export * from './writeCalendar.js';
export * from './writePeople.js';
