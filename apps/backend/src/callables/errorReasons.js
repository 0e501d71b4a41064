import { REFUSAL_MESSAGES } from '@callboard/core/operations';

/** The status code and user-facing message for each `reason`. */
const ERRORS = {
  account_disabled: ['permission-denied', REFUSAL_MESSAGES.account_disabled],
  agency_closed: ['failed-precondition', 'This agency has been closed'],
  already_has_account: ['already-exists', 'This person already has an account'],
  already_member: ['already-exists', 'You already belong to an agency'],
  erase_self: [
    'failed-precondition',
    'You cannot erase yourself. Ask another admin, or delete your account in Settings.',
  ],
  exceeds_own_rights: ['permission-denied', 'You cannot give more access than you have yourself'],
  forbidden: ['permission-denied', 'You do not have permission to do this'],
  invalid: ['invalid-argument', 'This request is not valid'],
  invite_email_mismatch: [
    'permission-denied',
    'This invite was sent to another e-mail address. Sign in with that address to use it.',
  ],
  invite_expired: ['failed-precondition', 'This code has expired. Ask your agency for a new one.'],
  invite_invalid: [
    'not-found',
    'This code is not valid. Check it, or ask your agency for a new one.',
  ],
  invite_not_accepted: ['failed-precondition', 'This invite has not been accepted yet'],
  invite_not_pending: ['failed-precondition', 'This invite was already accepted or revoked'],
  last_admin: [
    'failed-precondition',
    'An agency needs at least one admin. Make someone else an admin first.',
  ],
  no_agency: ['failed-precondition', 'Create or join an agency first'],
  no_recipients: ['failed-precondition', 'There is nobody to notify'],
  not_found: ['not-found', REFUSAL_MESSAGES.not_found],
  person_deleted: ['failed-precondition', 'Restore this person from Recently deleted first'],
  recent_sign_in_required: ['failed-precondition', 'Enter your password again to continue'],
  too_many_attempts: ['resource-exhausted', 'Too many wrong codes. Try again in 15 minutes.'],
  unauthenticated: ['unauthenticated', 'Sign in to continue'],
};

export function getErrorMessage(reason) {
  const [, message] = ERRORS[reason];
  return message;
}

export function getErrorCode(reason) {
  const [code] = ERRORS[reason];
  return code;
}
