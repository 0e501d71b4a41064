import { getDayStart } from '@callboard/core/time';
import { AppButton, EmptyState, FAB_CLEARANCE, LoadingState } from '@callboard/ui';
import { ScrollView, StyleSheet } from 'react-native';
import { useEventRange, useSyncStatus } from '../../../context/agency';
import { useScheduleQuery } from '../../../context/schedule';
import { useToday } from '../../../hooks/useNow';
import { usePersonName } from '../../../hooks/usePersonName';
import { useScheduleActions } from '../useScheduleActions';
import { GettingStarted } from './GettingStarted';

/** Explains an empty list on Home: the first sync, a new agency, or `title` for an empty period. */
export function NoEvents({ title, personId }) {
  const progress = useSyncStatus((status) => status.progress);
  const rangeStatus = useEventRange(getDayStart(useToday()), Infinity);
  const { createEvent } = useScheduleActions();
  const personName = usePersonName(personId);
  const hasEvents = useScheduleQuery((index) => index.getEventCount() > 0, []);
  if (rangeStatus === 'loading')
    return <LoadingState label="Loading your schedule" progress={progress} />;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasEvents || personId ? (
        <EmptyState
          icon="calendar-check-outline"
          title={title}
          message={
            personId
              ? `${personName} has no events in this period.`
              : 'Other dates are in the Planner and the Calendar.'
          }
        >
          {createEvent && (
            <AppButton label="Create an event" onPress={() => createEvent({ personId })} />
          )}
        </EmptyState>
      ) : (
        <GettingStarted />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: FAB_CLEARANCE },
});
