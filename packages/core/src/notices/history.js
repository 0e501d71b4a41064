import { getNoticeFingerprint } from './fingerprint.js';

export const DELIVERY_REASON_LABELS = {
  no_account: 'Tell them yourself',
  account_inactive: 'Their account is not active',
  push_off: 'Has notifications off; it is in their Updates',
  no_device: 'Has no device for notifications; it is in their Updates',
  not_configured: 'Push is not set up; it is in their Updates',
  send_failed: 'The push did not go through; it is in their Updates',
};

export function sortLatestFirst(notices) {
  return [...notices].sort((first, second) => second.sentAt - first.sentAt);
}

/** "Sent to 1 of 2" */
export function summarizeDelivery(recipients) {
  const countRecipients = (status) =>
    recipients.filter(({ delivered }) => delivered === status).length;
  const failedCount = countRecipients('failed');
  const summary = `Sent to ${countRecipients('sent')} of ${recipients.length}`;
  return failedCount > 0 ? `${summary}, ${failedCount} failed` : summary;
}

/** Compares per person, because a reminder goes to some participants only. `logs` are latest first. */
export function hasChangedSinceNotice(event, personIds, logs) {
  if (logs.length === 0) return false;
  const fingerprint = getNoticeFingerprint(event);
  return personIds.some(
    (personId) =>
      logs.find(({ recipientIds }) => recipientIds.includes(personId))?.fingerprint !== fingerprint,
  );
}
