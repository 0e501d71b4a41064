import { getNoticeFingerprint } from '@callboard/core/notices';
import { buildRecord } from '@callboard/core/operations';
import { getFirestore } from 'firebase-admin/firestore';
import {
  encodeDocument,
  readDocument,
  readDocuments,
  runTransaction,
} from '../database/documents.js';
import { getRecordRef } from '../database/references.js';
import { SEND_TIMEOUT_MS } from '../delivery/attemptSend.js';
import { pollUntil } from './pollUntil.js';

const LOCK_TIMEOUT_MS = 2 * SEND_TIMEOUT_MS;

function getLogRef({ id, event }) {
  return getRecordRef(event.agencyId, 'notificationLogs', id);
}

/** `{ eventId, expiresAt }`. Exists from the start of a send until its log is written. */
function getLockRef({ id, event }) {
  return getRecordRef(event.agencyId, 'noticeLocks', id);
}

function writeUpdates(transaction, { id: noticeId, event, message, recipients, sentAt }) {
  for (const { personId, title } of recipients.filter(({ isActive }) => isActive)) {
    const id = `${noticeId}_${personId}`;
    const update = { id, personId, eventId: event.id, title, message, sentAt };
    transaction.set(getRecordRef(event.agencyId, 'updates', id), encodeDocument(update));
  }
}

/**
 * Reserves the notice's id and writes its in-app updates. Exactly one caller gets null and may send.
 * The others get the existing log or lock.
 */
export function reserveNotice(notice) {
  return runTransaction(async (transaction) => {
    const [log, lock] = await readDocuments([getLogRef(notice), getLockRef(notice)], transaction);
    if (log || lock) return log ?? lock;
    const expiresAt = Date.now() + LOCK_TIMEOUT_MS;
    transaction.create(getLockRef(notice), encodeDocument({ eventId: notice.event.id, expiresAt }));
    writeUpdates(transaction, notice);
    return null;
  });
}

/** Returns the notice's log, or undefined if it is still missing at `deadline`. */
export function waitForLog(notice, deadline = 0) {
  return pollUntil(() => readDocument(getLogRef(notice)), Boolean, deadline);
}

function buildLog({ id, event, sender, message, sentAt }, recipients) {
  const values = {
    eventId: event.id,
    parentOwnerId: event.createdBy,
    sentBy: sender.id,
    sentByName: sender.fullName,
    message,
    sentAt,
    fingerprint: getNoticeFingerprint(event),
    recipientIds: recipients.map(({ personId }) => personId),
    recipients,
  };
  return buildRecord('notificationLogs', id, values, {
    agencyId: event.agencyId,
    userId: sender.id,
    now: Date.now(),
  });
}

export async function writeLog(notice, entries) {
  const log = buildLog(notice, entries);
  await getFirestore()
    .batch()
    .set(getLogRef(notice), encodeDocument(log))
    .delete(getLockRef(notice))
    .commit();
  return log;
}
