import { z } from 'zod';
import { createTextSchema, emailSchema, LIMITS } from '../records/index.js';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from './inviteCode.js';

const CODE_MESSAGE = `Enter the ${INVITE_CODE_LENGTH} letters and digits of your invite code`;
const MIN_PHONE_DIGITS = 6;

/** Parses a code however it was typed into its canonical form. */
export const inviteCodeSchema = z
  .string(CODE_MESSAGE)
  .transform(normalizeInviteCode)
  .pipe(z.string().length(INVITE_CODE_LENGTH, CODE_MESSAGE));

const phoneSchema = createTextSchema('Phone', LIMITS.phoneLength).refine(
  (phone) => !/[a-z@]/i.test(phone) && phone.replace(/\D/g, '').length >= MIN_PHONE_DIGITS,
  'Enter a valid phone number',
);

/** Where an invite is sent: `{ channel, to }`. */
export const inviteAddressSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('mail'), to: z.string().trim().toLowerCase().pipe(emailSchema) }),
  z.object({ channel: z.literal('sms'), to: z.string().trim().pipe(phoneSchema) }),
]);
