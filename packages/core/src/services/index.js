/**
 * The four services that an entry point passes in. Every method returns a promise and rejects on
 * failure. A service that is not set up is `null`.
 *
 * MailSender  send(to, subject, body)             server; `body` is plain text
 * SmsSender   send(to, body)                      server
 * PushSender  register()                          device; resolves with a token, or null if push is unavailable
 *             send(tokens, title, body, data)     server; `data` is `{ eventId }`
 * MediaStore  put(key, file)                      device; `file` is `{ bytes: Uint8Array, mime }`; idempotent
 *             getUrl(key)                         device; resolves with a URL that an image can load
 *             remove(key)                         device and server; succeeds if `key` is absent
 */
const REQUIRED_METHODS = {
  device: { push: ['register'], media: ['put', 'getUrl', 'remove'] },
  server: { mail: ['send'], sms: ['send'], push: ['send'], media: ['remove'] },
};

/** Throws at start-up if an adapter lacks a method. `side` is 'device' or 'server'. */
export function assertAdapters(side, adapters) {
  for (const [serviceName, methodNames] of Object.entries(REQUIRED_METHODS[side])) {
    const adapter = adapters[serviceName];
    const missingMethod =
      adapter && methodNames.find((name) => typeof adapter[name] !== 'function');
    if (missingMethod)
      throw new TypeError(
        `The ${side} adapter "${serviceName}" does not implement ${missingMethod}()`,
      );
  }
}
