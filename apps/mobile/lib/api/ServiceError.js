import { REFUSAL_MESSAGES } from '@callboard/core/operations';

export const OFFLINE_MESSAGE = 'Needs connection';
export const DISABLED_MESSAGE = REFUSAL_MESSAGES.account_disabled;
export const UNEXPECTED_MESSAGE = 'Something went wrong. Try again in a moment.';

/** `message` is fit to show to the user, and `reason` is a code for the caller. */
export class ServiceError extends Error {
  constructor(reason, message, cause) {
    super(message, { cause });
    this.name = 'ServiceError';
    this.reason = reason;
  }
}
