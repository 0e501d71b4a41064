import { withTimeout } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

export const SEND_TIMEOUT_MS = 15_000;

/** Calls `sender.send(...args)` and returns 'sent', 'failed' or 'not_configured'. */
export async function attemptSend(sender, ...args) {
  if (!sender) return 'not_configured';
  try {
    await withTimeout(() => sender.send(...args), SEND_TIMEOUT_MS);
    return 'sent';
  } catch (error) {
    logger.warn('An adapter failed in send()', error);
    return 'failed';
  }
}
