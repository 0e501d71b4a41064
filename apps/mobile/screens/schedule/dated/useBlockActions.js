import { useMemo, useState } from 'react';
import { useScheduleActions } from '../useScheduleActions';
import { EntrySheet } from './EntrySheet';

/** Adds `showEntries(title, entries)` to the schedule actions. The caller renders `entrySheet`. */
export function useBlockActions() {
  const scheduleActions = useScheduleActions();
  const [sheetProps, setSheetProps] = useState(null);
  const actions = useMemo(
    () => ({
      ...scheduleActions,
      showEntries: (title, entries) => setSheetProps({ title, entries }),
    }),
    [scheduleActions],
  );
  const entrySheet = sheetProps && (
    <EntrySheet {...sheetProps} onOpen={actions.openEntry} onDismiss={() => setSheetProps(null)} />
  );
  return { actions, entrySheet };
}
