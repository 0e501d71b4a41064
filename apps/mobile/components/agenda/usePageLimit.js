import { useCallback, useState } from 'react';

const FIRST_PAGE_SIZE = 30;

/** Returns `[limit, extendLimit]` for an endless list. A new `resetKey` goes back to the first page. */
export function usePageLimit(resetKey) {
  const [extension, setExtension] = useState({ resetKey, limit: FIRST_PAGE_SIZE });
  const limit = extension.resetKey === resetKey ? extension.limit : FIRST_PAGE_SIZE;
  // Each extension repeats the query, so doubling keeps the total cost linear.
  const extendLimit = useCallback(
    () => setExtension({ resetKey, limit: limit * 2 }),
    [resetKey, limit],
  );
  return [limit, extendLimit];
}
