import { MINUTE_MS } from '@callboard/core/records';
import { createError } from '../callables/errors.js';
import { encodeDocument, readDocument, runTransaction } from '../database/documents.js';
import { queryInvitesByCodeHash } from '../database/queries.js';
import { getInviteAttemptsRef } from '../database/references.js';

const MAX_FAILURE_COUNT = 10;
const RATE_LIMIT_WINDOW_MS = 15 * MINUTE_MS;

/** Returns the reference of the invite with `codeHash`, or undefined. Misses are rate-limited per user. */
export async function findInviteRef(userId, codeHash) {
  const { docs } = await queryInvitesByCodeHash(codeHash).get();
  const inviteRef = docs[0]?.ref;

  await runTransaction(async (transaction) => {
    const attemptsRef = getInviteAttemptsRef(userId);
    const attempts = await readDocument(attemptsRef, transaction);
    const failureCount = attempts?.expiresAt > Date.now() ? attempts.failureCount : 0;
    if (failureCount >= MAX_FAILURE_COUNT) throw createError('too_many_attempts');
    if (inviteRef) return;
    const expiresAt = Date.now() + RATE_LIMIT_WINDOW_MS;
    transaction.set(attemptsRef, encodeDocument({ failureCount: failureCount + 1, expiresAt }));
  });
  return inviteRef;
}
