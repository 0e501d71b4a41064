import { httpsCallable } from 'firebase/functions';
import { OFFLINE_MESSAGE, ServiceError, UNEXPECTED_MESSAGE } from '../lib/api/ServiceError.js';

// The SDK appends the HTTP status to each message. A network failure and a server crash share the
// code functions/internal, and only status 0 tells them apart.
const HTTP_STATUS_SUFFIX = / \[(\d+)\]$/;

function toServiceError(error) {
  if (error.details?.reason) {
    return new ServiceError(
      error.details.reason,
      error.message.replace(HTTP_STATUS_SUFFIX, ''),
      error,
    );
  }
  const hasNoResponse =
    HTTP_STATUS_SUFFIX.exec(error.message)?.[1] === '0' ||
    error.code === 'functions/deadline-exceeded';
  return hasNoResponse
    ? new ServiceError('offline', OFFLINE_MESSAGE, error)
    : new ServiceError('unexpected', UNEXPECTED_MESSAGE, error);
}

export function createFunctionCaller(functions) {
  return async function callFunction(name, input = {}) {
    try {
      const { data } = await httpsCallable(functions, name)(input);
      return data;
    } catch (error) {
      throw toServiceError(error);
    }
  };
}
