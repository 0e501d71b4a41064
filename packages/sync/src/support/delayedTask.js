/**
 * Returns a function that schedules the async `task` to run after `delayMs`. Calls before the run are
 * merged into it, and calls during the run schedule one more.
 */
export function createDelayedTask({ clock, scope, delayMs }, task) {
  let cancelTimer = null;
  let isRequested = false;

  async function runTask() {
    isRequested = false;
    await task();
    cancelTimer = null;
    if (isRequested) scheduleTask();
  }

  function scheduleTask() {
    isRequested = true;
    if (!scope.isClosed) cancelTimer ??= clock.schedule(runTask, delayMs);
  }

  scope.onClose(() => cancelTimer?.());
  return scheduleTask;
}
