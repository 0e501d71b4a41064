import { addDays, formatDayRange } from '@callboard/core/time';
import { createThemedStyles } from '@callboard/ui';
import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { usePageLimit } from '../../../components/agenda/usePageLimit';
import { usePreference } from '../../../context/preferences';
import { DateToolbar } from '../dated/DateToolbar';
import { PageProvider } from '../dated/pageContext';
import { PageStack } from '../dated/PageStack';
import { RangeNotice } from '../dated/RangeNotice';
import { useBlockActions } from '../dated/useBlockActions';
import { useDayNavigation } from '../dated/useDayNavigation';
import { RadioChips } from '../RadioChips';
import { ColumnLines } from './ColumnLines';
import { SchedulerPage } from './SchedulerPage';
import { useRowPersonIds } from './useRowPersonIds';
import { useSchedulerMetrics } from './useSchedulerMetrics';
import { useTopRowIndex } from './useTopRowIndex';

const SPAN_OPTIONS = [3, 7].map((value) => ({ value, label: `${value} days` }));

const SchedulerLayout = memo(function SchedulerLayout(props) {
  const { personId, dayCount, onDayCountChange, shiftSpan, dayNavigation } = props;
  const styles = useStyles();
  const [isBookedOnly, setIsBookedOnly] = usePreference('schedulerBookedOnly', false);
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
        formatTitle={(firstDay) => formatDayRange(firstDay, addDays(firstDay, dayCount - 1))}
        pageName={`${dayCount} days`}
        dayNavigation={dayNavigation}
      >
        <RadioChips
          label="Span"
          options={SPAN_OPTIONS}
          value={dayCount}
          onChange={onDayCountChange}
        />
      </DateToolbar>
      <RangeNotice getRange={(firstDay) => ({ firstDay, dayCount })} />
      <View style={styles.grid}>
        <ColumnLines metrics={metrics} />
        <PageStack
          key={`${filterKey} ${dayCount}`}
          shiftPage={shiftSpan}
          renderPage={renderPage}
          pageStyle={styles.fill}
        />
      </View>
      {entrySheet}
    </>
  );
});

export function SchedulerView({ day, personId, onDayChange }) {
  const [dayCount, setDayCount] = usePreference('schedulerDayCount', 3);
  const shiftSpan = useCallback((dayKey, step) => addDays(dayKey, step * dayCount), [dayCount]);
  const dayNavigation = useDayNavigation(day, shiftSpan, onDayChange);
  return (
    <PageProvider page={day}>
      <SchedulerLayout
        personId={personId}
        dayCount={dayCount}
        onDayCountChange={setDayCount}
        shiftSpan={shiftSpan}
        dayNavigation={dayNavigation}
      />
    </PageProvider>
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
