import { spacing, TOUCH_TARGET } from '@callboard/ui';
import { useMemo } from 'react';
import { usePaneWidth } from '../../../hooks/usePaneWidth';
import { useFontScale } from '../dated/gridFontScale';

const WIDE_PANE_WIDTH = 700;

// `rightInset` leaves room for a desktop browser's scrollbar.
const LAYOUTS = {
  compact: {
    nameWidth: 82,
    rightInset: 0,
    maxLaneCount: 4,
    hasAvatars: false,
    hasFullNames: false,
  },
  regular: {
    nameWidth: 120,
    rightInset: 0,
    maxLaneCount: 4,
    hasAvatars: true,
    hasFullNames: false,
  },
  wide: {
    nameWidth: 184,
    rightInset: spacing.lg,
    maxLaneCount: 6,
    hasAvatars: true,
    hasFullNames: true,
  },
};

function getLayout(paneWidth, dayCount, fontScale) {
  if (paneWidth >= WIDE_PANE_WIDTH) return LAYOUTS.wide;
  const dayWidth = (paneWidth - LAYOUTS.regular.nameWidth) / dayCount;
  return dayWidth < TOUCH_TARGET
    ? LAYOUTS.compact
    : { ...LAYOUTS.regular, hasAvatars: fontScale < 1.3 };
}

/** Returns the Scheduler's dimensions for the pane's width and the text size. */
export function useSchedulerMetrics(dayCount) {
  const paneWidth = usePaneWidth();
  const fontScale = useFontScale();
  return useMemo(() => {
    const layout = getLayout(paneWidth, dayCount, fontScale);
    const dayWidth = Math.floor((paneWidth - layout.nameWidth - layout.rightInset) / dayCount);
    return {
      ...layout,
      dayCount,
      dayWidth,
      minBlockWidth: Math.round(52 * fontScale),
      laneHeight: Math.round(TOUCH_TARGET + (fontScale - 1) * 24),
      rowPadding: 6,
    };
  }, [paneWidth, dayCount, fontScale]);
}
