/**
 * The server's adapters for a deployment's providers.
 *
 * Replace a `null` with an object that has the method shown. Each method returns a promise that
 * rejects on failure. Read credentials inside the method, because the Firebase CLI loads this file
 * without them when it deploys. See docs/deploying.md.
 */
export const adapters = {
  /** `send(to, subject, body)`. While null, an invite by e-mail reports that mail is not set up. */
  mail: null,

  /** `send(to, body)`. While null, an invite by SMS reports that SMS is not set up. */
  sms: null,

  /** `send(tokens, title, body, { eventId })`. While null, Notify logs each push as not set up. */
  push: null,

  /** `remove(key)`, which must succeed for an absent key. While null, no file is removed. */
  media: null,
};

/** The names of the Secret Manager secrets that the adapters read from `process.env`. */
export const secrets = [];
