import { getAgenda } from '@callboard/core/schedule';
import { EmptyState, spacing } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { AgendaList } from '../../components/agenda/AgendaList';
import { listStyles } from '../../components/agenda/listStyles';
import { usePageLimit } from '../../components/agenda/usePageLimit';
import { HeaderChip } from '../../components/HeaderChip';
import { Screen } from '../../components/Screen';
import { useAccount, useRecord } from '../../context/agency';
import { useScheduleQuery } from '../../context/schedule';
import { useNow } from '../../hooks/useNow';
import { NextEventCard } from './NextEventCard';
import { ReplyRequests } from './ReplyRequests';

function Highlights({ personId, now }) {
  const bookings = useScheduleQuery(
    (index) => index.getEventEntries({ start: now, end: Infinity }, personId),
    [now, personId],
  );
  const nextBooking = bookings.find(({ event }) => event.status === 'confirmed');
  return (
    <View style={[listStyles.row, styles.highlights]}>
      {nextBooking && <NextEventCard booking={nextBooking} now={now} />}
      <ReplyRequests personId={personId} bookings={bookings} now={now} />
    </View>
  );
}

export function MyScheduleScreen({ navigation }) {
  const { personId } = useAccount();
  const profile = useRecord('people', personId);
  const now = useNow();
  const [limit, extendLimit] = usePageLimit(personId);
  const { days, hasMore } = useScheduleQuery(
    (index) => getAgenda(index, { now, personId, limit }),
    [now, personId, limit],
  );
  const openBookOutForm = () => navigation.navigate('BookOutForm', { personId });

  return (
    <Screen
      title="My Schedule"
      scroll={false}
      actions={
        profile && (
          <HeaderChip icon="calendar-remove-outline" label="Book out" onPress={openBookOutForm} />
        )
      }
    >
      <AgendaList
        days={days}
        personId={personId}
        header={<Highlights personId={personId} now={now} />}
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title="Nothing coming up"
            message="Bookings appear here as soon as your agency makes them."
          />
        }
        onEndReached={hasMore ? extendLimit : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  highlights: { gap: spacing.md, paddingTop: spacing.sm },
});
