export const systemClock = {
  now: () => Date.now(),

  /** Calls `callback` after `delayMs`. Returns a function that cancels the call. */
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Lets input and rendering run between two chunks of a long task. */
export function yieldToEventLoop(clock) {
  return new Promise((resolve) => clock.schedule(resolve, 0));
}
