import { formatDaySummary } from '@callboard/core/schedule';
import { formatLongDay } from '@callboard/core/time';
import { memo } from 'react';
import { useToday } from '../../../hooks/useNow';
import { useDeferredPages } from '../dated/pageContext';
import { TapTarget } from '../dated/TapTarget';
import { useDaySummaries } from './useDaySummaries';
import { WEEK_HEIGHT } from './useMonthTheme';

const COLUMN_PERCENT = 100 / 7;

const DayTarget = memo(function DayTarget({ dayKey, cellIndex, label, onSelect }) {
  const frame = {
    position: 'absolute',
    top: Math.floor(cellIndex / 7) * WEEK_HEIGHT,
    left: `${(cellIndex % 7) * COLUMN_PERCENT}%`,
    width: `${COLUMN_PERCENT}%`,
    height: WEEK_HEIGHT,
  };
  return <TapTarget label={label} onPress={() => onSelect(dayKey)} style={frame} />;
});

/** The buttons over the days of the visible month. One set serves all pages. */
export function MonthTargets({ personId, onSelect }) {
  const today = useToday();
  return useDaySummaries(useDeferredPages().page, personId).map(([dayKey, summary], cellIndex) => (
    <DayTarget
      key={cellIndex}
      dayKey={dayKey}
      cellIndex={cellIndex}
      label={`${dayKey === today ? 'Today, ' : ''}${formatLongDay(dayKey)}, ${formatDaySummary(summary)}`}
      onSelect={onSelect}
    />
  ));
}
