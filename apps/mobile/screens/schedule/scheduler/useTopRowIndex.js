import { useCallback, useEffect, useRef, useState } from 'react';

// Rows differ in height from page to page, so pages share a row index instead of a scroll offset.

const SCROLL_DEBOUNCE_MS = 120;

/** Tracks the first visible row of the visible page. A new `resetKey` goes back to the top. */
export function useTopRowIndex(dayNavigation, resetKey) {
  const [position, setPosition] = useState({ resetKey, rowIndex: 0 });
  if (position.resetKey !== resetKey) setPosition({ resetKey, rowIndex: 0 });
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const reportTopRowIndex = useCallback(
    (firstDay, rowIndex) => {
      if (firstDay !== dayNavigation.getDay()) return;
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => setPosition({ resetKey, rowIndex }), SCROLL_DEBOUNCE_MS);
    },
    [dayNavigation, resetKey],
  );
  return [position.rowIndex, reportTopRowIndex];
}
