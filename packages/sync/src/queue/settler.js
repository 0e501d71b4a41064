import { createQuery, selectRecord } from '../copy/queries.js';
import { createDelayedTask } from '../support/delayedTask.js';

const SNAPSHOT_TIMEOUT_MS = 5000;

/**
 * Settles acknowledged operations whose snapshot does not arrive, because the record is outside the
 * window or the account can no longer view it.
 */
export function createSettler(context) {
  const { queueState, store, copy, replicator, transport, retryRunner, clock, scope } = context;
  let previouslyAppliedEntries = new Set();

  async function settleEntry(entry) {
    const { collection, recordId } = entry.operation;
    const selector = selectRecord(collection, recordId);
    const results = await retryRunner.runTask(scope, () =>
      Promise.all(
        copy
          .getReplicas(collection)
          .map(({ source }) => transport.fetchQuery(createQuery(source, selector))),
      ),
    );
    if (queueState.getEntry(entry.operation.id) !== entry) return;
    if (results.flat().length > 0) {
      replicator.requestSelection(selector);
    } else if (!store.getServerRecord(collection, recordId)) {
      // While the device still holds the record, settling would show its earlier values again.
      queueState.setEntries([{ ...entry, state: 'settled' }]);
    }
  }

  async function settleOverdueEntries() {
    for (const entry of previouslyAppliedEntries) {
      if (queueState.getEntry(entry.operation.id) === entry) await settleEntry(entry);
    }
    previouslyAppliedEntries = new Set(queueState.getEntries('applied'));
    scheduleCheck();
  }

  const scheduleTask = createDelayedTask(
    { clock, scope, delayMs: SNAPSHOT_TIMEOUT_MS },
    settleOverdueEntries,
  );

  function scheduleCheck() {
    if (queueState.countEntries('applied') > 0) scheduleTask();
  }

  return { scheduleCheck };
}
