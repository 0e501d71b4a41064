import { setImmediate as flushMicrotasks } from 'node:timers/promises';

/** A clock for the engine whose time moves only when the test advances it. */
export function createVirtualClock(startTime) {
  let currentTime = startTime;
  // Sorted by time. Timers with equal times run in the order in which they were scheduled.
  const timers = [];

  async function advanceUntil(isDone, timeoutMs) {
    const deadline = currentTime + timeoutMs;
    await flushMicrotasks();
    while (!isDone() && timers[0]?.time <= deadline) {
      const timer = timers.shift();
      if (timer.isCancelled) continue;
      currentTime = Math.max(currentTime, timer.time);
      timer.callback();
      await flushMicrotasks();
    }
    if (!isDone()) currentTime = deadline;
  }

  function schedule(callback, delayMs) {
    const timer = { time: currentTime + delayMs, callback, isCancelled: false };
    timers.splice(timers.findLastIndex(({ time }) => time <= timer.time) + 1, 0, timer);
    return () => {
      timer.isCancelled = true;
    };
  }

  return {
    now: () => currentTime,
    schedule,
    sleep: (delayMs) => new Promise((resolve) => schedule(resolve, delayMs)),
    advanceUntil,
    advanceBy: (durationMs) => advanceUntil(() => false, durationMs),
    /** Moves the time without running timers, as if every process were suspended. */
    skipBy(durationMs) {
      currentTime += durationMs;
    },
  };
}
