import { getRowIndexAt } from '@callboard/core/schedule';
import { useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

// The header, tabs and toolbar take at least this much of the window.
const MIN_CHROME_HEIGHT = 200;

/**
 * Returns the rows to render, from `startIndex` up to `endIndex`, and the ScrollView props that keep
 * one page at `topRowIndex` and report its own scrolling.
 */
export function useRowWindow({ firstDay, offsets, topRowIndex, onTopRowChange }) {
  const viewportHeight = useWindowDimensions().height - MIN_CHROME_HEIGHT;
  const scrollRef = useRef(null);
  const syncedRef = useRef({ firstDay, topRowIndex: 0 });
  const [ownRowIndex, setOwnRowIndex] = useState(0);
  const [hasOverscan, setHasOverscan] = useState(false);

  useLayoutEffect(() => {
    const isSamePage = syncedRef.current.firstDay === firstDay;
    if (isSamePage && syncedRef.current.topRowIndex === topRowIndex) return;
    syncedRef.current = { firstDay, topRowIndex };
    if (ownRowIndex === topRowIndex && (isSamePage || topRowIndex === 0)) return;
    scrollRef.current.scrollTo({ y: offsets[topRowIndex] ?? 0, animated: false });
  }, [firstDay, offsets, ownRowIndex, topRowIndex]);

  function reportScroll({ nativeEvent }) {
    const rowIndex = getRowIndexAt(offsets, Math.ceil(nativeEvent.contentOffset.y));
    setOwnRowIndex(rowIndex);
    setHasOverscan(true);
    onTopRowChange(firstDay, rowIndex);
  }

  // Rows outside the viewport are rendered only once the list has been touched or scrolled.
  const overscan = hasOverscan ? viewportHeight : 0;
  const top = offsets[ownRowIndex] ?? offsets.at(-1);
  return {
    startIndex: getRowIndexAt(offsets, top - overscan),
    endIndex: getRowIndexAt(offsets, top + viewportHeight + overscan) + 1,
    scrollProps: {
      ref: scrollRef,
      onTouchStart: () => setHasOverscan(true),
      onScroll: reportScroll,
      scrollEventThrottle: 16,
    },
  };
}
