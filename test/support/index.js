export { getAllDayInterval, getLocalTime } from '@callboard/dev/seed/relativeTime';
export { waitUntil } from '@callboard/dev/stack/waitUntil';
export * from './agency.js';
export * from './stack.js';
