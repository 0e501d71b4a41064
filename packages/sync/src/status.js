import isEqual from 'fast-deep-equal';
import { createEmitter } from './support/emitter.js';
import { createSyncError, OFFLINE } from './support/errors.js';
import { createScope } from './support/scope.js';

/** Derives the status that screens show from the connection, the copy and the queue. */
export function createStatus({ copy, queueState, replicator, retryRunner, clock, scope }) {
  const emitter = createEmitter();
  // Unknown counts as online, so that a normal start shows no banner.
  const flags = { hasNetwork: true, isConnected: true, isReadingStorage: true };
  let current = computeStatus();

  function computeStatus() {
    return {
      isOnline: flags.hasNetwork && flags.isConnected && !retryRunner.isFailing(),
      isReady: copy.state.isReady,
      isUpdateRequired: copy.isUpdateRequired(),
      progress: replicator.getProgress(),
      pendingCount: queueState.countEntries('pending'),
      refusedCount: queueState.countEntries('refused'),
      lastSyncedAt: copy.state.lastSyncedAt,
    };
  }

  // `lastSyncedAt` does not follow snapshots, or each one would redraw every status subscriber.
  function updateLastSyncedAt({ isOnline, pendingCount }) {
    const hasGoneOffline = current.isOnline && !isOnline;
    const hasEmptiedQueue = current.pendingCount > 0 && pendingCount === 0;
    if (replicator.isSynced() && (hasGoneOffline || hasEmptiedQueue)) {
      copy.state.lastSyncedAt = clock.now();
    }
  }

  function publishStatus() {
    updateLastSyncedAt(computeStatus());
    const next = computeStatus();
    if (!isEqual(next, current)) current = next;
    emitter.emit();
  }

  const canReceiveRecords = () =>
    flags.isReadingStorage || (current.isOnline && !current.isUpdateRequired);

  /** Resolves when `isDone()` is true. Rejects with "Needs connection" when it cannot become so. */
  function waitUntil(isDone) {
    const waitScope = createScope(scope);
    return new Promise((resolve, reject) => {
      function checkCondition() {
        if (isDone()) resolve();
        else if (!canReceiveRecords()) waitScope.close();
      }
      checkCondition();
      waitScope.onClose(emitter.subscribe(checkCondition));
      waitScope.onClose(() => reject(createSyncError(OFFLINE)));
    }).finally(waitScope.close);
  }

  return {
    flags,
    getStatus: () => current,
    subscribe: emitter.subscribe,
    publishStatus,
    canReceiveRecords,
    waitUntil,
  };
}
