import { Fab } from '@callboard/ui';
import { useCallback, useState } from 'react';
import { useToday } from '../../../hooks/useNow';
import { CalendarView } from '../calendar/CalendarView';
import { GroupsView } from '../lists/GroupsView';
import { UpcomingView } from '../lists/UpcomingView';
import { PlannerView } from '../planner/PlannerView';
import { SchedulerView } from '../scheduler/SchedulerView';
import { ScopeNotice } from '../ScopeNotice';
import { useScheduleActions } from '../useScheduleActions';
import { useLibraryPreload } from './useLibraryPreload';

export const VIEW_TABS = [
  { value: 'upcoming', label: 'Upcoming', Component: UpcomingView },
  { value: 'groups', label: 'Groups', Component: GroupsView },
  { value: 'planner', label: 'Planner', Component: PlannerView, isDated: true },
  { value: 'scheduler', label: 'Scheduler', Component: SchedulerView, isDated: true },
  { value: 'calendar', label: 'Calendar', Component: CalendarView, isDated: true },
];

/** Owns the date that the views share, so that a page turn does not re-render Home's header. */
export function HomeViews({ view, personId, onViewChange }) {
  useLibraryPreload();
  const { createEvent } = useScheduleActions();
  const today = useToday();
  // Null stands for today, and so follows it past midnight.
  const [chosenDay, setChosenDay] = useState(null);
  const changeDay = useCallback((day) => setChosenDay(day === today ? null : day), [today]);
  const openDay = useCallback(
    (day) => {
      changeDay(day);
      onViewChange('planner');
    },
    [changeDay, onViewChange],
  );
  const { Component, isDated } = VIEW_TABS.find(({ value }) => value === view);

  return (
    <>
      <ScopeNotice />
      <Component
        day={chosenDay ?? today}
        personId={personId}
        onDayChange={changeDay}
        onOpenDay={openDay}
      />
      {createEvent && (
        <Fab
          label="New event"
          onPress={() => createEvent({ day: isDated ? chosenDay : null, personId })}
        />
      )}
    </>
  );
}
