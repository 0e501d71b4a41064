import { maxBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { runTransaction } from '../database/documents.js';
import { queryPushSettingsByToken } from '../database/queries.js';

/**
 * Leaves `pushToken` only on the account that wrote it last. A device cannot remove its own token
 * after an expired sign-in or while offline, and its next user must not get the earlier user's pushes.
 */
export function deduplicatePushToken(pushToken) {
  return runTransaction(async (transaction) => {
    const { docs } = await transaction.get(queryPushSettingsByToken(pushToken));
    const latest = maxBy(docs, ({ updateTime }) => updateTime.toMillis());
    for (const { ref } of docs.filter((snapshot) => snapshot !== latest)) {
      transaction.update(ref, { pushTokens: FieldValue.arrayRemove(pushToken) });
    }
  });
}
