import { groupEntriesByDay } from '@callboard/core/schedule';
import { formatDay } from '@callboard/core/time';
import { AppButton, AppText, ItemRow, Panel, SectionHeading, spacing } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { EventCard } from '../../../components/EventCard';
import { useCan } from '../../../context/agency';
import { useScheduleQuery } from '../../../context/schedule';
import { useNow } from '../../../hooks/useNow';

const PREVIEW_EVENT_COUNT = 4;

export function UpcomingSection({ person }) {
  const navigation = useNavigation();
  const can = useCan();
  const now = useNow();
  const days = useScheduleQuery(
    (index) => {
      const entries = index.getEventEntries({ start: now, end: Infinity }, person.id);
      return groupEntriesByDay(entries.slice(0, PREVIEW_EVENT_COUNT));
    },
    [now, person.id],
  );
  if (!can('view', 'events')) return null;

  const bookButton = can('create', 'events') && (
    <AppButton
      compact
      variant="text"
      label="Book"
      onPress={() => navigation.push('EventForm', { personIds: [person.id] })}
    />
  );
  return (
    <>
      <SectionHeading
        title="Upcoming"
        actionLabel="View all"
        actionName="View all events"
        onAction={() => navigation.push('PersonSchedule', { personId: person.id })}
      />
      {days.length === 0 && (
        <Panel divided>
          <ItemRow icon="calendar-blank-outline" title="No upcoming events" action={bookButton} />
        </Panel>
      )}
      {days.map(({ dayKey, eventIds }) => (
        <View key={dayKey} style={styles.day}>
          <AppText variant="captionStrong" color="textSecondary">
            {formatDay(dayKey)}
          </AppText>
          {eventIds.map((eventId) => (
            <EventCard key={eventId} eventId={eventId} dayKey={dayKey} personId={person.id} />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ day: { gap: spacing.sm } });
