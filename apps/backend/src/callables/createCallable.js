import { isNull, omitBy } from 'es-toolkit';
import { onCall } from 'firebase-functions/https';
import { getErrorMessage } from './errorReasons.js';
import { createError } from './errors.js';

/** Wraps `handler({ caller, data, services })` as a callable Function for signed-in users. */
export function createCallable(handler, services) {
  return onCall(async ({ auth, data }) => {
    if (!auth) throw createError('unauthenticated');
    const caller = {
      userId: auth.uid,
      email: auth.token.email?.toLowerCase() ?? '',
      agencyId: auth.token.agencyId ?? null,
      signedInAt: auth.token.auth_time * 1000,
    };
    return handler({ caller, data, services });
  });
}

/** Returns `data` parsed by `schema`. Only messages that a schema states itself reach the user. */
export function parseInput(schema, data) {
  // The callable protocol encodes an `undefined` property as null.
  const input = omitBy(data ?? {}, isNull);
  const result = schema.safeParse(input, { error: () => getErrorMessage('invalid') });
  if (!result.success) throw createError('invalid', result.error.issues[0].message);
  return result.data;
}
