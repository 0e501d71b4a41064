import { onDocumentWritten } from 'firebase-functions/firestore';
import { decodeSnapshot } from '../database/documents.js';

/**
 * Runs `handler({ agencyId, id, before, after }, services)` for each write to `collection`.
 * A failed run is retried, so `handler` must be idempotent.
 */
export function createTrigger(collection, handler, services) {
  const options = {
    document: `agencies/{agencyId}/${collection}/{id}`,
    retry: true,
    timeoutSeconds: 540,
  };
  return onDocumentWritten(options, ({ params, data }) =>
    handler(
      { ...params, before: decodeSnapshot(data.before), after: decodeSnapshot(data.after) },
      services,
    ),
  );
}
