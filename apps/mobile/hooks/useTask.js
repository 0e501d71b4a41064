import { useRef, useState } from 'react';

/**
 * Tracks an async action that a user starts. `run` never rejects: it resolves with the task's result,
 * or with undefined after storing the failure in `error`. Calls made while it is running are ignored.
 */
export function useTask(task) {
  const [state, setState] = useState({ isRunning: false, error: null });
  const isRunningRef = useRef(false);

  async function run(...taskArguments) {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      const result = await task(...taskArguments);
      setState({ isRunning: false, error: null });
      return result;
    } catch (error) {
      setState({ isRunning: false, error });
      return undefined;
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run, ...state };
}
