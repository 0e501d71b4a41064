import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getValue` and resolves with its first truthy result. Rejects after `timeoutMs`. */
export async function waitUntil(getValue, { timeoutMs = 30_000, description = getValue } = {}) {
  const deadline = Date.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
