import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Calls `readValue` until `isDone(value)` or until `deadline` (epoch ms). Returns the last value. */
export async function pollUntil(readValue, isDone, deadline) {
  let value = await readValue();
  while (!isDone(value) && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
    value = await readValue();
  }
  return value;
}
