import { constants } from 'node:os';

/** A problem that the developer can fix. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

/**
 * Runs `main(onExit)` and exits with the code that it returns. Callbacks passed to `onExit` run
 * once, in reverse order, whether `main` returns, throws or is interrupted by a signal.
 */
export async function runScript(main) {
  const exitCallbacks = [];
  const interruption = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });

  let exitCode = 1;
  try {
    exitCode = await Promise.race([main((callback) => exitCallbacks.push(callback)), interruption]);
  } catch (error) {
    const isUsageError = error instanceof SetupError || /^ERR_PARSE_ARGS/.test(error.code);
    console.error(isUsageError ? error.message : error);
  }
  while (exitCallbacks.length > 0) await exitCallbacks.pop()();
  process.exit(exitCode);
}
