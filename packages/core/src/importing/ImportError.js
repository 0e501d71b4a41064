/** Refuses a whole file. The message is written for the user. */
export class ImportError extends Error {
  name = 'ImportError';
}
