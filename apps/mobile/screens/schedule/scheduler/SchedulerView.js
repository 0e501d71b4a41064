import { addDays, formatDayRange } from '@callboard/core/time';
import { createThemedStyles } from '@callboard/ui';
import { useCallback } from 'react';
import { View } from 'react-native';
import { usePageLimit } from '../../../components/agenda/usePageLimit';
import { usePreference } from '../../../context/preferences';
import { DateToolbar } from '../dated/DateToolbar';
import { PageStack } from '../dated/PageStack';
import { RangeNotice } from '../dated/RangeNotice';
import { useBlockActions } from '../dated/useBlockActions';
import { useDayNavigation } from '../dated/useDayNavigation';
import { RadioChips } from '../RadioChips';
import { ColumnLines } from './ColumnLines';
import { SchedulerPage } from './SchedulerPage';
import { useTopRowIndex } from './scrollSync';
import { useRowPersonIds } from './useRowPersonIds';
import { useSchedulerMetrics } from './useSchedulerMetrics';

const SPAN_OPTIONS = [3, 7].map((value) => ({ value, label: `${value} days` }));

export function SchedulerView({ day, personId, onDayChange }) {
  const styles = useStyles();
  const [dayCount, setDayCount] = usePreference('schedulerDayCount', 3);
  const [isBookedOnly, setIsBookedOnly] = usePreference('schedulerBookedOnly', false);
  const shiftSpan = useCallback((dayKey, step) => addDays(dayKey, step * dayCount), [dayCount]);
  const dayNavigation = useDayNavigation(day, shiftSpan, onDayChange);
  const { actions, entrySheet } = useBlockActions(dayNavigation);
  const metrics = useSchedulerMetrics(dayCount);
  const personIds = useRowPersonIds(personId);
  const filterKey = `${personId} ${isBookedOnly}`;
  const [rowLimit, extendRowLimit] = usePageLimit(filterKey);
  const [topRowIndex, reportTopRowIndex] = useTopRowIndex(dayNavigation, filterKey);

  const renderPage = (firstDay) => (
    <SchedulerPage
      firstDay={firstDay}
      personIds={personIds}
      isBookedOnly={isBookedOnly}
      onBookedOnlyChange={setIsBookedOnly}
      rowLimit={rowLimit}
      onEndReached={extendRowLimit}
      topRowIndex={topRowIndex}
      onTopRowChange={reportTopRowIndex}
      metrics={metrics}
      actions={actions}
    />
  );

  return (
    <>
      <DateToolbar
        title={formatDayRange(day, addDays(day, dayCount - 1))}
        pageName={`${dayCount} days`}
        day={day}
        dayNavigation={dayNavigation}
      >
        <RadioChips label="Span" options={SPAN_OPTIONS} value={dayCount} onChange={setDayCount} />
      </DateToolbar>
      <RangeNotice firstDay={day} dayCount={dayCount} />
      <View style={styles.grid}>
        <ColumnLines metrics={metrics} />
        <PageStack
          page={day}
          previousPage={shiftSpan(day, -1)}
          nextPage={shiftSpan(day, 1)}
          key={`${filterKey} ${dayCount}`}
          renderPage={renderPage}
          style={styles.fill}
          pageStyle={styles.fill}
        />
      </View>
      {entrySheet}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
  fill: { position: 'absolute', inset: 0 },
}));
