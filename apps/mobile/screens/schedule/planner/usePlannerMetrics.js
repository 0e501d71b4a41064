import { spacing } from '@callboard/ui';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { usePaneWidth } from '../../../hooks/usePaneWidth';
import { MAX_GRID_FONT_SCALE, useFontScale } from '../dated/gridFontScale';

const HOUR_HEIGHT = 60;
// At HOUR_HEIGHT, this is the height of a touch target.
const MIN_BLOCK_MINUTES = 45;
const GUTTER_WIDTH = 56;
const MIN_LANE_WIDTH = 100;
const WEEK_STRIP = { textHeight: 40, padding: 18 };
const ALL_DAY_ROW = { textHeight: 18, padding: 26 };

const getRowHeight = ({ textHeight, padding }, fontScale) =>
  Math.ceil(textHeight * fontScale) + padding;

/** Returns the Planner's dimensions for the pane's width and the text size. */
export function usePlannerMetrics() {
  const paneWidth = usePaneWidth();
  const fontScale = useFontScale();
  return useMemo(() => {
    const gutterWidth = Math.round(GUTTER_WIDTH * fontScale);
    const dayWidth = paneWidth - gutterWidth - spacing.sm;
    // The hour labels are lines of one Text, and Android gives each line a whole number of pixels.
    const hourHeight = PixelRatio.roundToNearestPixel(HOUR_HEIGHT * fontScale);
    const weekStripScale = Math.min(fontScale, MAX_GRID_FONT_SCALE);
    return {
      fontScale,
      gutterWidth,
      dayWidth,
      weekStripScale,
      weekStripHeight: getRowHeight(WEEK_STRIP, weekStripScale),
      allDayHeight: getRowHeight(ALL_DAY_ROW, fontScale),
      hourHeight,
      minuteHeight: hourHeight / 60,
      minMinutes: MIN_BLOCK_MINUTES,
      maxLaneCount: Math.max(2, Math.floor(dayWidth / (MIN_LANE_WIDTH * fontScale))),
    };
  }, [paneWidth, fontScale]);
}
