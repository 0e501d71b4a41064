import { formatDaySummary } from '@callboard/core/schedule';
import { addDays, formatLongDay, getMonthGridRange } from '@callboard/core/time';
import { memo, useCallback } from 'react';
import { useToday } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useDeferredPages } from '../dated/pageContext';
import { TapTarget } from '../dated/TapTarget';
import { useDaySummaries } from './useDaySummaries';
import { WEEK_HEIGHT } from './useMonthTheme';

const COLUMN_PERCENT = 100 / 7;

const DayTarget = memo(function DayTarget({ cellIndex, label, onSelect }) {
  const frame = {
    position: 'absolute',
    top: Math.floor(cellIndex / 7) * WEEK_HEIGHT,
    left: `${(cellIndex % 7) * COLUMN_PERCENT}%`,
    width: `${COLUMN_PERCENT}%`,
    height: WEEK_HEIGHT,
  };
  return <TapTarget label={label} onPress={() => onSelect(cellIndex)} style={frame} />;
});

/** The buttons over the days of the visible month. One set serves all pages. */
export function MonthTargets({ personId, dayNavigation, onSelect }) {
  const today = useToday();
  const { firstWeekday } = useTimeFormat();
  // The labels can be a turn behind what is drawn, so a press looks up its day anew.
  const selectCell = useCallback(
    (cellIndex) => {
      const { firstDay } = getMonthGridRange(dayNavigation.getDay(), firstWeekday);
      onSelect(addDays(firstDay, cellIndex));
    },
    [dayNavigation, firstWeekday, onSelect],
  );
  return useDaySummaries(useDeferredPages().page, personId).map(([dayKey, summary], cellIndex) => (
    <DayTarget
      key={cellIndex}
      cellIndex={cellIndex}
      label={`${dayKey === today ? 'Today, ' : ''}${formatLongDay(dayKey)}, ${formatDaySummary(summary)}`}
      onSelect={selectCell}
    />
  ));
}
