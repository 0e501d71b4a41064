import { addDays } from '@callboard/core/time';
import { useMemo, useState } from 'react';
import { useScheduleActions } from '../useScheduleActions';
import { EntrySheet } from './EntrySheet';

/** Extends the schedule actions for a timeline. The caller renders `entrySheet`. */
export function useBlockActions(dayNavigation) {
  const scheduleActions = useScheduleActions();
  const [sheetProps, setSheetProps] = useState(null);
  const actions = useMemo(
    () => ({
      ...scheduleActions,
      showEntries: (title, entries) => setSheetProps({ title, entries }),
      createEventOnPage: ({ dayOffset = 0, ...options }) =>
        scheduleActions.createEvent({
          day: addDays(dayNavigation.getDay(), dayOffset),
          ...options,
        }),
    }),
    [scheduleActions, dayNavigation],
  );
  const entrySheet = sheetProps && (
    <EntrySheet {...sheetProps} onOpen={actions.openEntry} onDismiss={() => setSheetProps(null)} />
  );
  return { actions, entrySheet };
}
