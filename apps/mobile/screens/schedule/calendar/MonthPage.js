import { getDaySummary } from '@callboard/core/schedule';
import { getMonthGridRange, listDays } from '@callboard/core/time';
import { memo } from 'react';
import { useScheduleQuery } from '../../../context/schedule';
import { useToday } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { MonthGrid } from '../dated/MonthGrid';
import { CalendarDay } from './CalendarDay';

export const MonthPage = memo(function MonthPage({ month, personId, onSelect }) {
  const today = useToday();
  const { firstWeekday } = useTimeFormat();
  const { firstDay, dayCount } = getMonthGridRange(month, firstWeekday);
  const summariesByDay = useScheduleQuery(
    (index) =>
      Object.fromEntries(
        listDays(firstDay, dayCount).map((dayKey) => [
          dayKey,
          getDaySummary(index, dayKey, personId),
        ]),
      ),
    [firstDay, dayCount, personId],
  );
  return (
    <MonthGrid
      // The library reads the current date only when it renders.
      key={today}
      month={month}
      markedDates={summariesByDay}
      dayComponent={CalendarDay}
      onSelect={onSelect}
    />
  );
});
