import {
  DISABLED_MESSAGE,
  OFFLINE_MESSAGE,
  ServiceError,
  UNEXPECTED_MESSAGE,
} from '../lib/api/ServiceError';

// One message, so that it does not reveal which e-mail addresses have an account.
const WRONG_CREDENTIALS = ['wrong_credentials', 'Wrong e-mail or password'];
const WEAK_PASSWORD = ['weak_password', 'Choose a stronger password'];

const FAILURES_BY_CODE = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/weak-password': WEAK_PASSWORD,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD,
  'auth/user-disabled': ['disabled', DISABLED_MESSAGE],
  'auth/network-request-failed': ['offline', OFFLINE_MESSAGE],
  'auth/invalid-email': ['invalid_email', 'Enter a valid e-mail address'],
  'auth/too-many-requests': [
    'rate_limited',
    'Too many attempts. Wait a few minutes and try again.',
  ],
  'auth/email-already-in-use': [
    'email_in_use',
    'This e-mail already has an account. Enter its password, or use another address.',
  ],
};

export function toAuthError(error) {
  const [reason, message] = FAILURES_BY_CODE[error.code] ?? ['unexpected', UNEXPECTED_MESSAGE];
  return new ServiceError(reason, message, error);
}
