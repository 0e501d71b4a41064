import { getRowIndexAt } from '@callboard/core/schedule';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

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

/** Returns the list props that keep one page at `topRowIndex` and report its own scrolling. */
export function useScrollSync({ firstDay, offsets, topRowIndex, onTopRowChange }) {
  const listRef = useRef(null);
  const ownRowIndexRef = useRef(0);
  const syncedRef = useRef({ firstDay, topRowIndex: 0 });

  useLayoutEffect(() => {
    const isSamePage = syncedRef.current.firstDay === firstDay;
    if (isSamePage && syncedRef.current.topRowIndex === topRowIndex) return;
    syncedRef.current = { firstDay, topRowIndex };
    if (ownRowIndexRef.current === topRowIndex && (isSamePage || topRowIndex === 0)) return;
    listRef.current.scrollToOffset({ offset: offsets[topRowIndex] ?? 0, animated: false });
  }, [firstDay, offsets, topRowIndex]);

  function reportScroll({ nativeEvent }) {
    ownRowIndexRef.current = getRowIndexAt(offsets, Math.ceil(nativeEvent.contentOffset.y));
    onTopRowChange(firstDay, ownRowIndexRef.current);
  }

  return { ref: listRef, onScroll: reportScroll };
}
