/** Refuses one event of a calendar. The message is written for the user. */
export class InvalidEventError extends Error {
  name = 'InvalidEventError';
}
