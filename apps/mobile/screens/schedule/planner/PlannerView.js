import { getPlannerStartHour } from '@callboard/core/schedule';
import { addDays, formatDay } from '@callboard/core/time';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScheduleIndex } from '../../../context/schedule';
import { DateToolbar } from '../dated/DateToolbar';
import { PageProvider } from '../dated/pageContext';
import { PageStack } from '../dated/PageStack';
import { RangeNotice } from '../dated/RangeNotice';
import { useBlockActions } from '../dated/useBlockActions';
import { useDayNavigation } from '../dated/useDayNavigation';
import { AllDayRow } from './AllDayRow';
import { DayBlocks } from './DayBlocks';
import { Timeline } from './Timeline';
import { usePlannerMetrics } from './usePlannerMetrics';
import { WeekStrip } from './WeekStrip';

const getPageRange = (firstDay) => ({ firstDay, dayCount: 1 });

const PlannerLayout = memo(function PlannerLayout({ personId, dayNavigation }) {
  const { actions, entrySheet } = useBlockActions(dayNavigation);
  const metrics = usePlannerMetrics();
  const index = useScheduleIndex();
  const [initialHour] = useState(() =>
    getPlannerStartHour(index, { dayKey: dayNavigation.getDay(), personId, now: Date.now() }),
  );
  const sharedProps = { personId, metrics, actions };

  return (
    <>
      <DateToolbar formatTitle={formatDay} pageName="day" dayNavigation={dayNavigation} />
      <WeekStrip onSelect={dayNavigation.showDay} />
      <RangeNotice getRange={getPageRange} />
      <View style={styles.allDayRows}>
        <PageStack
          key={personId}
          shiftPage={addDays}
          renderPage={(dayKey) => <AllDayRow dayKey={dayKey} {...sharedProps} />}
        />
      </View>
      <Timeline initialHour={initialHour} dayNavigation={dayNavigation} {...sharedProps}>
        <PageStack
          key={personId}
          shiftPage={addDays}
          renderPage={(dayKey) => <DayBlocks dayKey={dayKey} {...sharedProps} />}
          pageStyle={styles.blocks}
        />
      </Timeline>
      {entrySheet}
    </>
  );
});

export function PlannerView({ day, personId, onDayChange }) {
  const dayNavigation = useDayNavigation(day, addDays, onDayChange);
  return (
    <PageProvider page={day}>
      <PlannerLayout personId={personId} dayNavigation={dayNavigation} />
    </PageProvider>
  );
}

const styles = StyleSheet.create({
  allDayRows: { overflow: 'hidden' },
  blocks: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
