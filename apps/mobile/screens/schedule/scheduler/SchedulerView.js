import { addDays, formatDayRange } from '@callboard/core/time';
import { createThemedStyles } from '@callboard/ui';
import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { usePageLimit } from '../../../components/agenda/usePageLimit';
import { usePreference } from '../../../context/preferences';
import { usePeople } from '../../../hooks/useRoster';
import { DateToolbar } from '../dated/DateToolbar';
import { PageProvider } from '../dated/pageContext';
import { PageStack } from '../dated/PageStack';
import { RangeNotice } from '../dated/RangeNotice';
import { useBlockActions } from '../dated/useBlockActions';
import { useBlockAppearance } from '../dated/useBlockAppearance';
import { useDayNavigation } from '../dated/useDayNavigation';
import { RadioChips } from '../RadioChips';
import { BookedOnlyToggle } from './BookedOnlyToggle';
import { ColumnLines } from './ColumnLines';
import { SchedulerPage } from './SchedulerPage';
import { useSchedulerMetrics } from './useSchedulerMetrics';
import { useTopRowIndex } from './useTopRowIndex';

// Fills a phone's screen with rows of the minimum height.
const INITIAL_ROW_LIMIT = 16;
const SPAN_OPTIONS = [3, 7].map((value) => ({ value, label: `${value} days` }));

const SchedulerLayout = memo(function SchedulerLayout(props) {
  const { personId, filterKey, dayCount, onDayCountChange, dayNavigation } = props;
  const styles = useStyles();
  const { actions, entrySheet } = useBlockActions(dayNavigation);
  const metrics = useSchedulerMetrics(dayCount);
  const addAppearance = useBlockAppearance();
  const allPeople = usePeople();
  const people = useMemo(
    () => (personId ? allPeople.filter(({ id }) => id === personId) : allPeople),
    [allPeople, personId],
  );
  const [rowLimit, extendRowLimit] = usePageLimit(filterKey, INITIAL_ROW_LIMIT);
  const [topRowIndex, reportTopRowIndex] = useTopRowIndex(dayNavigation, filterKey);

  const renderPage = (firstDay) => (
    <SchedulerPage
      firstDay={firstDay}
      people={people}
      isBookedOnly={props.isBookedOnly}
      rowLimit={rowLimit}
      onEndReached={extendRowLimit}
      topRowIndex={topRowIndex}
      onTopRowChange={reportTopRowIndex}
      metrics={metrics}
      actions={actions}
      addAppearance={addAppearance}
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
        <BookedOnlyToggle
          isChecked={props.isBookedOnly}
          width={metrics.nameWidth}
          onChange={props.onBookedOnlyChange}
        />
        <PageStack key={`${filterKey} ${dayCount}`} renderPage={renderPage} />
      </View>
      {entrySheet}
    </>
  );
});

export function SchedulerView({ day, personId, onDayChange }) {
  const [dayCount, setDayCount] = usePreference('schedulerDayCount', 3);
  const [isBookedOnly, setIsBookedOnly] = usePreference('schedulerBookedOnly', false);
  const filterKey = `${personId} ${isBookedOnly}`;
  const shiftSpan = useCallback((dayKey, step) => addDays(dayKey, step * dayCount), [dayCount]);
  const dayNavigation = useDayNavigation(day, shiftSpan, onDayChange);
  return (
    <PageProvider page={day} shiftPage={shiftSpan} resetKey={`${filterKey} ${dayCount}`}>
      <SchedulerLayout
        personId={personId}
        dayCount={dayCount}
        onDayCountChange={setDayCount}
        isBookedOnly={isBookedOnly}
        onBookedOnlyChange={setIsBookedOnly}
        filterKey={filterKey}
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
}));
