import { useCallback, useState } from 'react';

const DEFAULT_INITIAL_LIMIT = 30;

/** Returns `[limit, extendLimit]` for an endless list. A new `resetKey` goes back to the first page. */
export function usePageLimit(resetKey, initialLimit = DEFAULT_INITIAL_LIMIT) {
  const [extension, setExtension] = useState({ resetKey, limit: initialLimit });
  const limit = extension.resetKey === resetKey ? extension.limit : initialLimit;
  // Each extension repeats the query, so doubling keeps the total cost linear.
  const extendLimit = useCallback(
    () => setExtension({ resetKey, limit: limit * 2 }),
    [resetKey, limit],
  );
  return [limit, extendLimit];
}
