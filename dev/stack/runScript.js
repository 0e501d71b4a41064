import { constants } from 'node:os';

/** A problem that the developer can fix. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

/** `close()` runs the callbacks passed to `onExit` once, in reverse order. */
export function createExitScope() {
  const callbacks = [];
  let closing;
  async function runCallbacks() {
    while (callbacks.length > 0) await callbacks.pop()();
  }
  return {
    onExit: (callback) => callbacks.push(callback),
    close: () => (closing ??= runCallbacks()),
  };
}

/**
 * Runs `main(onExit)` and exits with the code that it returns. The exit callbacks run whether
 * `main` returns, throws or is interrupted by a signal.
 */
export async function runScript(main) {
  const { onExit, close } = createExitScope();
  const interruption = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });

  let exitCode = 1;
  try {
    exitCode = await Promise.race([main(onExit), interruption]);
  } catch (error) {
    const isUsageError = error instanceof SetupError || /^ERR_PARSE_ARGS/.test(error.code);
    console.error(isUsageError ? error.message : error);
  }
  await close();
  process.exit(exitCode);
}
