import { attemptSend } from '../delivery/attemptSend.js';

const OUTCOMES = {
  sent: { delivered: 'sent', reason: null },
  failed: { delivered: 'failed', reason: 'send_failed' },
  not_configured: { delivered: 'failed', reason: 'not_configured' },
};

function buildLogEntry({ personId, skipReason }, status) {
  return skipReason
    ? { personId, delivered: 'no_account', reason: skipReason }
    : { personId, ...OUTCOMES[status] };
}

async function sendPush(push, { event, message }, recipient) {
  // Without an adapter no device can register, so "no device" would hide the real cause.
  if (!push && recipient.skipReason === 'no_device') {
    return buildLogEntry({ personId: recipient.personId }, 'not_configured');
  }
  if (recipient.skipReason) return buildLogEntry(recipient);
  const status = await attemptSend(push, recipient.pushTokens, recipient.title, message, {
    eventId: event.id,
  });
  return buildLogEntry(recipient, status);
}

/** Sends one push for each recipient, so that each has their own result. Returns the log entries. */
export function sendPushes(push, notice) {
  return Promise.all(notice.recipients.map((recipient) => sendPush(push, notice, recipient)));
}

/** The log entries for a send that was interrupted, whose results are unknown. */
export function buildInterruptedEntries({ recipients }) {
  return recipients.map((recipient) => buildLogEntry(recipient, 'failed'));
}
