import { createScope } from './scope.js';

const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;
// One failure is normal: a listener is denied just before narrowed grants arrive.
const FAILING_THRESHOLD = 2;

/** Repeats failed tasks and listeners with exponential back-off, for as long as their scope is open. */
export function createRetryRunner({ clock, onChange, onError }) {
  const failureCounts = new Map();
  const backOffScopes = new Set();

  function clearFailures(task) {
    if (failureCounts.delete(task)) onChange();
  }

  function recordFailure(task, error) {
    const failureCount = (failureCounts.get(task) ?? 0) + 1;
    failureCounts.set(task, failureCount);
    if (failureCount === FAILING_THRESHOLD && error.reason !== 'offline') onError(error);
    onChange();
    return failureCount;
  }

  function waitForBackOff(scope, failureCount) {
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
    const backOffScope = createScope(scope);
    backOffScopes.add(backOffScope);
    backOffScope.onClose(() => backOffScopes.delete(backOffScope));
    backOffScope.onClose(clock.schedule(backOffScope.close, delayMs));
    return new Promise((resolve) => backOffScope.onClose(resolve));
  }

  async function repeatTask(scope, task, onSuccess) {
    const unregister = scope.onClose(() => clearFailures(task));
    while (!scope.isClosed) {
      try {
        const result = await task();
        if (!scope.isClosed) onSuccess(result);
        break;
      } catch (error) {
        if (!scope.isClosed) await waitForBackOff(scope, recordFailure(task, error));
      }
    }
    unregister();
    clearFailures(task);
  }

  /** Resolves with the first result of `task`. If `scope` closes first, it never settles. */
  function runTask(scope, task) {
    return new Promise((resolve) => repeatTask(scope, task, resolve));
  }

  /**
   * Keeps a listener open. `subscribe({ onSnapshot, onError })` returns its unsubscribe function.
   * `onSnapshot(snapshot, isFirst)` has `isFirst` set once for each subscription.
   */
  function runListener(scope, subscribe, onSnapshot) {
    function listenUntilError() {
      const listenerScope = createScope(scope);
      let snapshotCount = 0;
      function handleSnapshot(snapshot) {
        if (listenerScope.isClosed) return;
        snapshotCount += 1;
        clearFailures(listenUntilError);
        onSnapshot(snapshot, snapshotCount === 1);
      }
      return new Promise((_resolve, reject) => {
        listenerScope.onClose(subscribe({ onSnapshot: handleSnapshot, onError: reject }));
      }).finally(listenerScope.close);
    }
    runTask(scope, listenUntilError);
  }

  return {
    runTask,
    runListener,
    isFailing: () => [...failureCounts.values()].some((count) => count >= FAILING_THRESHOLD),
    resetBackOff() {
      failureCounts.clear();
      for (const backOffScope of [...backOffScopes]) backOffScope.close();
      onChange();
    },
  };
}
