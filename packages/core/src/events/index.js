export * from './duration.js';
export * from './eventForm.js';
export * from './eventTimes.js';
export * from './eventTypes.js';
export * from './participantForm.js';
export * from './participants.js';
export * from './rivalOptions.js';
export * from './slots.js';
