export * from './agenda.js';
export * from './availability.js';
export * from './conflicts.js';
export { getParticipantInterval, getSlotInterval } from './entries.js';
export * from './options.js';
export * from './scheduleIndex.js';
