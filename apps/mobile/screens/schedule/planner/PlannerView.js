import { getPlannerStartHour } from '@callboard/core/schedule';
import { addDays, formatDay } from '@callboard/core/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useScheduleIndex } from '../../../context/schedule';
import { DateToolbar } from '../dated/DateToolbar';
import { PageStack } from '../dated/PageStack';
import { RangeNotice } from '../dated/RangeNotice';
import { useBlockActions } from '../dated/useBlockActions';
import { useDayNavigation } from '../dated/useDayNavigation';
import { AllDayRow } from './AllDayRow';
import { DayBlocks } from './DayBlocks';
import { Timeline } from './Timeline';
import { usePlannerMetrics } from './usePlannerMetrics';
import { WeekStrip } from './WeekStrip';

export function PlannerView({ day, personId, onDayChange }) {
  const dayNavigation = useDayNavigation(day, addDays, onDayChange);
  const { actions, entrySheet } = useBlockActions(dayNavigation);
  const metrics = usePlannerMetrics();
  const index = useScheduleIndex();
  const [initialHour] = useState(() =>
    getPlannerStartHour(index, { dayKey: day, personId, now: Date.now() }),
  );
  const pages = { page: day, previousPage: addDays(day, -1), nextPage: addDays(day, 1) };
  const sharedProps = { personId, metrics, actions };

  return (
    <>
      <DateToolbar title={formatDay(day)} pageName="day" day={day} dayNavigation={dayNavigation} />
      <WeekStrip day={day} onSelect={onDayChange} />
      <RangeNotice firstDay={day} dayCount={1} />
      <PageStack
        key={personId}
        {...pages}
        renderPage={(dayKey) => <AllDayRow dayKey={dayKey} {...sharedProps} />}
      />
      <Timeline initialHour={initialHour} dayNavigation={dayNavigation} {...sharedProps}>
        <PageStack
          key={personId}
          {...pages}
          renderPage={(dayKey) => <DayBlocks dayKey={dayKey} {...sharedProps} />}
          style={styles.blocks}
          pageStyle={styles.blocks}
        />
      </Timeline>
      {entrySheet}
    </>
  );
}

const styles = StyleSheet.create({
  blocks: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
