import { useAppTheme } from '@callboard/ui';
import { memo } from 'react';
import { useToday } from '../../../hooks/useNow';
import { MonthGrid } from '../dated/MonthGrid';
import { CalendarDay } from './CalendarDay';
import { useDaySummaries } from './useDaySummaries';
import { useMarkStyles } from './useMarkStyles';
import { useMonthTheme } from './useMonthTheme';

const MAX_MARK_COUNT = 6;

/** Draws the days of `month`. MonthTargets takes the taps and labels them. */
export const MonthPage = memo(function MonthPage({ month, personId }) {
  const today = useToday();
  const { dark } = useAppTheme();
  const theme = useMonthTheme();
  const getMarkStyle = useMarkStyles();
  const markedDates = Object.fromEntries(
    useDaySummaries(month, personId).map(([dayKey, { marks }]) => [
      dayKey,
      { markStyles: marks.slice(0, MAX_MARK_COUNT).map(getMarkStyle) },
    ]),
  );
  return (
    <MonthGrid
      // The library reads the current date only when it renders, and the theme when it mounts.
      key={`${today} ${dark}`}
      month={month}
      theme={theme}
      markedDates={markedDates}
      dayComponent={CalendarDay}
    />
  );
});
