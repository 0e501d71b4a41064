import { useLayoutEffect, useMemo, useRef } from 'react';

/**
 * Returns callbacks that keep their identity when `day` changes, so that a page turn does not
 * re-render the controls. `shiftDay(day, step)` must be stable; `step` is 1 or -1.
 */
export function useDayNavigation(day, shiftDay, onDayChange) {
  const dayRef = useRef(day);
  useLayoutEffect(() => {
    dayRef.current = day;
  }, [day]);

  return useMemo(
    () => ({
      getDay: () => dayRef.current,
      showDay: onDayChange,
      showPrevious: () => onDayChange(shiftDay(dayRef.current, -1)),
      showNext: () => onDayChange(shiftDay(dayRef.current, 1)),
    }),
    [shiftDay, onDayChange],
  );
}
