import { HttpsError } from 'firebase-functions/https';
import { getErrorCode, getErrorMessage } from './errorReasons.js';

/** The app shows `message` to the user and branches on `reason`. */
export function createError(reason, message = getErrorMessage(reason)) {
  return new HttpsError(getErrorCode(reason), message, { reason });
}
