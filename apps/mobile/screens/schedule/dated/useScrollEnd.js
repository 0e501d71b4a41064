import { useCallback, useEffect, useRef } from 'react';

const SCROLL_DEBOUNCE_MS = 120;

/** Debounces `onScrollEnd`. A ScrollView's own end events miss a mouse wheel and `scrollTo`. */
export function useScrollEnd(onScrollEnd) {
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);
  return useCallback(
    (position) => {
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => onScrollEnd(position), SCROLL_DEBOUNCE_MS);
    },
    [onScrollEnd],
  );
}
