import { sortLatestFirst } from '@callboard/core/notices';
import { AppText, EmptyState, Panel, spacing } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listStyles } from '../../components/agenda/listStyles';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import { useRecord, useRecords } from '../../context/agency';
import { useTimeFormat } from '../../hooks/useTimeFormat';

function UpdateCard({ update: { eventId, title, message, sentAt } }) {
  const navigation = useNavigation();
  const { formatDateTime } = useTimeFormat();
  const event = useRecord('events', eventId);
  return (
    <View style={listStyles.row}>
      <Panel
        style={styles.card}
        onPress={event && (() => navigation.navigate('EventDetail', { eventId }))}
      >
        <AppText variant="small" color="textSecondary">
          {formatDateTime(sentAt)}
        </AppText>
        <AppText variant="subheading">{title}</AppText>
        <AppText color="textSecondary">{message}</AppText>
      </Panel>
    </View>
  );
}

const getUpdateId = (update) => update.id;
const renderUpdate = ({ item }) => <UpdateCard update={item} />;

export function UpdatesScreen() {
  const records = useRecords('updates');
  const updates = useMemo(() => sortLatestFirst(records), [records]);
  return (
    <Screen title="Updates" scroll={false}>
      <ItemList
        data={updates}
        keyExtractor={getUpdateId}
        renderItem={renderUpdate}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="bell-outline"
            title="No updates yet"
            message="Messages from your agency about your bookings appear here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.lg },
  card: { gap: spacing.xxs },
});
