import { useEffect, useState } from 'react';

/** Whether the calling component has been mounted for `durationMs`. */
export function useHasElapsed(durationMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);
  return hasElapsed;
}
