import { sendRequest } from './sendRequest.js';

/** Returns the server's MailSender, SmsSender and PushSender, which write to the outbox. */
export function createSenders(standInsUrl) {
  async function postMessage(message) {
    await sendRequest(`${standInsUrl}/outbox`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(message),
    });
  }

  return {
    mail: {
      send: (to, subject, body) =>
        postMessage({ channel: 'mail', recipients: [to], subject, body }),
    },
    sms: {
      send: (to, body) => postMessage({ channel: 'sms', recipients: [to], body }),
    },
    push: {
      send: (tokens, title, body, data) =>
        postMessage({ channel: 'push', recipients: tokens, title, body, data }),
    },
  };
}
