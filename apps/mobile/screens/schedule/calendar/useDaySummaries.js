import { getDaySummary } from '@callboard/core/schedule';
import { getMonthGridRange, listDays } from '@callboard/core/time';
import { useScheduleQuery } from '../../../context/schedule';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

/** Returns `[dayKey, summary]` for each cell of the grid of `month`. */
export function useDaySummaries(month, personId) {
  const { firstWeekday } = useTimeFormat();
  const { firstDay, dayCount } = getMonthGridRange(month, firstWeekday);
  return useScheduleQuery(
    (index) =>
      listDays(firstDay, dayCount).map((dayKey) => [
        dayKey,
        getDaySummary(index, dayKey, personId),
      ]),
    [firstDay, dayCount, personId],
  );
}
