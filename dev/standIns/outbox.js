import { sendRequest } from './sendRequest.js';

function getRecipientUrl(standInsUrl, recipient) {
  return `${standInsUrl}/outbox/${encodeURIComponent(recipient)}`;
}

/** Lists the messages to `recipient`, an e-mail address, phone number or push token, oldest first. */
export async function fetchMessages(standInsUrl, recipient) {
  return (await sendRequest(getRecipientUrl(standInsUrl, recipient))).json();
}

/** Lists the pushes to `token` that no earlier call has returned. */
export async function fetchNewPushes(standInsUrl, token) {
  const url = `${getRecipientUrl(standInsUrl, token)}/deliveries`;
  return (await sendRequest(url, { method: 'POST' })).json();
}

export function formatMessage({ channel, to, subject, title, body }) {
  const lines = [subject ?? title, ...body.split('\n')].filter(Boolean);
  return [`[${channel}] to ${to}`, ...lines].join('\n    ');
}
