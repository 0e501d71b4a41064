import { createRequiredTextSchema, idSchema, LIMITS } from '@callboard/core/records';
import { z } from 'zod';
import { requireActiveAccount, requireRecord } from '../callables/authorization.js';
import { parseInput } from '../callables/createCallable.js';
import { createError } from '../callables/errors.js';
import { reserveNotice, waitForLog, writeLog } from './noticeStore.js';
import { readRecipients } from './recipients.js';
import { buildInterruptedEntries, sendPushes } from './sendPushes.js';

const personIdsSchema = z.array(idSchema).max(LIMITS.participantCount);
const inputSchema = z.object({
  noticeId: idSchema,
  eventId: idSchema,
  message: createRequiredTextSchema('Message', LIMITS.messageLength).trim(),
  removedPersonIds: personIdsSchema.default([]),
  onlyPersonIds: personIdsSchema.optional(),
});

/** Returns the log of `notice`, and sends it only if no other call has started to. */
async function sendOnce(push, notice) {
  const reservation = await reserveNotice(notice);
  if (!reservation) return writeLog(notice, await sendPushes(push, notice));
  if (reservation.eventId !== notice.event.id) throw createError('invalid');
  const log = await waitForLog(notice, reservation.expiresAt);
  return log ?? writeLog(notice, buildInterruptedEntries(notice));
}

/** Idempotent by `noticeId`. */
export async function notifyParticipants({ caller, data, services }) {
  const { noticeId, eventId, message, ...selection } = parseInput(inputSchema, data);
  const sender = await requireActiveAccount(caller);
  const event = await requireRecord(sender, 'edit', 'events', eventId);
  const recipients = await readRecipients(event, selection);
  if (recipients.length === 0) throw createError('no_recipients');

  const notice = { id: noticeId, event, sender, message, recipients, sentAt: Date.now() };
  const log = await sendOnce(services.push, notice);
  return { recipients: log.recipients };
}
