import { getRowIndexAt } from '@callboard/core/schedule';
import { useLayoutEffect, useRef, useState } from 'react';
import { Dimensions } from 'react-native';

// What the headers, the toolbar and the tab bar take of a phone's window, until the list is measured.
const ESTIMATED_CHROME_HEIGHT = 256;

/**
 * Returns the rows to render, from `startIndex` up to `endIndex`, and the ScrollView props that keep
 * one page at `topRowIndex` and report its own scrolling.
 */
export function useRowWindow({ firstDay, offsets, topRowIndex, onTopRowChange }) {
  const [viewportHeight, setViewportHeight] = useState(
    () => Dimensions.get('window').height - ESTIMATED_CHROME_HEIGHT,
  );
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
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onTouchStart: () => setHasOverscan(true),
      onScroll: reportScroll,
      scrollEventThrottle: 16,
    },
  };
}
