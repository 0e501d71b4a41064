export * from './eventTimes.js';
export * from './participants.js';
export * from './rivalOptions.js';

// Exported by name, because `export *` would build the zod schemas before their first use.
export { durationInputSchema, formatDuration } from './duration.js';
export {
  createEventFormSchema,
  createTrimmedSchema,
  getDuplicateValues,
  hasValidTimes,
  toEventFormValues,
} from './eventForm.js';
export { createEventTypeFormSchema, getLeastUsedColor, sortEventTypes } from './eventTypes.js';
export { createParticipantFormSchema, toParticipantFormValues } from './participantForm.js';
export {
  assignSlots,
  createSlotSeriesSchema,
  getSlotOffset,
  getSlotWallTime,
  isSingleDay,
  isSlotInside,
  rebaseSlots,
  toSlotInputs,
} from './slots.js';
