import { INVITE_VALIDITY_DAYS } from '@callboard/core/invites';
import { collapseWhitespace } from '@callboard/core/text';
import { attemptSend } from '../delivery/attemptSend.js';

/** Sends `code` to the address of the pending `account`, and returns the delivery status. */
export function deliverInvite({ mail, sms }, { account, agency, code }) {
  // A line break in a name must not reach a mail header.
  const subject = `${collapseWhitespace(agency.name)} has invited you to Callboard`;
  const validity = `It works once and expires in ${INVITE_VALIDITY_DAYS} days.`;
  if (account.channel === 'sms') {
    return attemptSend(sms, account.sentTo, `${subject}. Your invite code is ${code}. ${validity}`);
  }
  const paragraphs = [
    `Hello ${account.fullName},`,
    `${subject}. Open the app, create an account with this e-mail address, and enter this invite code:`,
    code,
    validity,
  ];
  return attemptSend(mail, account.sentTo, subject, paragraphs.join('\n\n'));
}
