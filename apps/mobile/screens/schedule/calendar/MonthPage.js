import { getDaySummary } from '@callboard/core/schedule';
import { getMonthGridRange, listDays } from '@callboard/core/time';
import { memo } from 'react';
import { useScheduleQuery } from '../../../context/schedule';
import { useEventTypeLookup } from '../../../hooks/useEventType';
import { useToday } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { MonthGrid } from '../dated/MonthGrid';
import { CalendarDay } from './CalendarDay';

function addMarkColors(summary, getEventType) {
  const marks = summary.marks.map((mark) => ({
    ...mark,
    color: getEventType(mark.typeId).tint.solid,
  }));
  return { ...summary, marks };
}

export const MonthPage = memo(function MonthPage({ month, personId, onSelect }) {
  const today = useToday();
  const { firstWeekday } = useTimeFormat();
  const getEventType = useEventTypeLookup();
  const { firstDay, dayCount } = getMonthGridRange(month, firstWeekday);
  const summariesByDay = useScheduleQuery(
    (index) =>
      Object.fromEntries(
        listDays(firstDay, dayCount).map((dayKey) => [
          dayKey,
          addMarkColors(getDaySummary(index, dayKey, personId), getEventType),
        ]),
      ),
    [firstDay, dayCount, personId, getEventType],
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
