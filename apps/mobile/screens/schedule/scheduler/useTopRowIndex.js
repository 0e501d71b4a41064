import { useCallback, useState } from 'react';
import { useScrollEnd } from '../dated/useScrollEnd';

// Rows differ in height from page to page, so pages share a row index instead of a scroll offset.

/** Tracks the first visible row of the visible page. A new `resetKey` goes back to the top. */
export function useTopRowIndex(dayNavigation, resetKey) {
  const [position, setPosition] = useState({ resetKey, rowIndex: 0 });
  if (position.resetKey !== resetKey) setPosition({ resetKey, rowIndex: 0 });
  const reportPosition = useScrollEnd(setPosition);

  const reportTopRowIndex = useCallback(
    (firstDay, rowIndex) => {
      if (firstDay === dayNavigation.getDay()) reportPosition({ resetKey, rowIndex });
    },
    [dayNavigation, reportPosition, resetKey],
  );
  return [position.rowIndex, reportTopRowIndex];
}
