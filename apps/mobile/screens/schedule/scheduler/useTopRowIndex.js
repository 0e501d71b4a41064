import { useCallback, useEffect, useRef, useState } from 'react';

const SCROLL_DEBOUNCE_MS = 120;

/** Tracks the first visible row of the visible page, so that the other pages can scroll to it. */
export function useTopRowIndex(dayNavigation) {
  const [topRowIndex, setTopRowIndex] = useState(0);
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const reportTopRowIndex = useCallback(
    (firstDay, rowIndex) => {
      if (firstDay !== dayNavigation.getDay()) return;
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => setTopRowIndex(rowIndex), SCROLL_DEBOUNCE_MS);
    },
    [dayNavigation],
  );
  return [topRowIndex, reportTopRowIndex];
}
