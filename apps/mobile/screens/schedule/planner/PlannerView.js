import { getPlannerStartHour } from '@callboard/core/schedule';
import { addDays, formatDay } from '@callboard/core/time';
import { memo, useState } from 'react';
import { useScheduleIndex } from '../../../context/schedule';
import { DateToolbar } from '../dated/DateToolbar';
import { PageProvider } from '../dated/pageContext';
import { RangeNotice } from '../dated/RangeNotice';
import { useBlockActions } from '../dated/useBlockActions';
import { useBlockAppearance } from '../dated/useBlockAppearance';
import { useDayNavigation } from '../dated/useDayNavigation';
import { PlannerHeader } from './PlannerHeader';
import { Timeline } from './Timeline';
import { usePlannerMetrics } from './usePlannerMetrics';

const getPageRange = (firstDay) => ({ firstDay, dayCount: 1 });

const PlannerLayout = memo(function PlannerLayout({ personId, dayNavigation }) {
  const { actions, entrySheet } = useBlockActions(dayNavigation);
  const metrics = usePlannerMetrics();
  const index = useScheduleIndex();
  const [initialHour] = useState(() =>
    getPlannerStartHour(index, { dayKey: dayNavigation.getDay(), personId, now: Date.now() }),
  );
  const addAppearance = useBlockAppearance();
  const pageProps = { personId, metrics, actions, addAppearance };

  return (
    <>
      <DateToolbar formatTitle={formatDay} pageName="day" dayNavigation={dayNavigation} />
      <PlannerHeader dayNavigation={dayNavigation} {...pageProps} />
      <RangeNotice getRange={getPageRange} />
      <Timeline initialHour={initialHour} dayNavigation={dayNavigation} {...pageProps} />
      {entrySheet}
    </>
  );
});

export function PlannerView({ day, personId, onDayChange }) {
  const dayNavigation = useDayNavigation(day, addDays, onDayChange);
  return (
    <PageProvider page={day} shiftPage={addDays} resetKey={personId}>
      <PlannerLayout personId={personId} dayNavigation={dayNavigation} />
    </PageProvider>
  );
}
