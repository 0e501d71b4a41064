import { addDays } from '@callboard/core/time';
import { useMemo, useState } from 'react';
import { useScheduleActions } from '../useScheduleActions';
import { EntrySheet } from './EntrySheet';
import { useIsTurningRef } from './pageContext';

/** Extends the schedule actions for a timeline. The caller renders `entrySheet`. */
export function useBlockActions(dayNavigation) {
  const scheduleActions = useScheduleActions();
  const [sheetProps, setSheetProps] = useState(null);
  const isTurningRef = useIsTurningRef();
  const actions = useMemo(
    () => ({
      ...scheduleActions,
      // During a turn, a press can reach a target of the previous page.
      openEntry(entry) {
        if (!isTurningRef.current) scheduleActions.openEntry(entry);
      },
      openPerson(personId) {
        if (!isTurningRef.current) scheduleActions.openPerson(personId);
      },
      showEntries(title, entries) {
        if (!isTurningRef.current) setSheetProps({ title, entries });
      },
      createEventOnPage({ dayOffset = 0, ...options }) {
        const day = addDays(dayNavigation.getDay(), dayOffset);
        if (!isTurningRef.current) scheduleActions.createEvent({ day, ...options });
      },
    }),
    [scheduleActions, dayNavigation, isTurningRef],
  );
  const entrySheet = sheetProps && (
    <EntrySheet {...sheetProps} onOpen={actions.openEntry} onDismiss={() => setSheetProps(null)} />
  );
  return { actions, entrySheet };
}
