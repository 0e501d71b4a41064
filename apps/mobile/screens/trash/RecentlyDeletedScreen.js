import { RETENTION_DAYS } from '@callboard/core/records';
import { AppText, EmptyState, spacing } from '@callboard/ui';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ErasePersonDialog } from '../../components/person/ErasePersonDialog';
import { Screen } from '../../components/Screen';
import { useCan, useDeletedRecords } from '../../context/agency';
import { DeletedRecordRow } from './DeletedRecordRow';

const RETENTION_MESSAGE = `Deleted events, people and templates stay here for ${RETENTION_DAYS} days. Restoring one brings back its links too.`;

const getItemKey = ({ collection, record }) => `${collection}/${record.id}`;

/** Returns `{ collection, record }` for each record that the user may restore, newest first. */
function useRestorableItems() {
  const can = useCan();
  const events = useDeletedRecords('events');
  const people = useDeletedRecords('people');
  const templates = useDeletedRecords('templates');
  return useMemo(
    () =>
      Object.entries({ events, people, templates })
        .flatMap(([collection, records]) => records.map((record) => ({ collection, record })))
        .filter(({ collection, record }) => !record.erased && can('delete', collection, record))
        .sort((first, second) => second.record.deletedAt - first.record.deletedAt),
    [can, events, people, templates],
  );
}

export function RecentlyDeletedScreen() {
  const items = useRestorableItems();
  const [personToErase, setPersonToErase] = useState(null);

  return (
    <Screen title="Recently deleted" scroll={items.length === 0}>
      {items.length === 0 ? (
        <EmptyState icon="trash-can-outline" title="Nothing deleted" message={RETENTION_MESSAGE} />
      ) : (
        <FlashList
          data={items}
          keyExtractor={getItemKey}
          renderItem={({ item }) => <DeletedRecordRow {...item} onErase={setPersonToErase} />}
          contentContainerStyle={styles.listContent}
          ListHeaderComponent={
            <AppText variant="caption" color="textSecondary" style={styles.introduction}>
              {RETENTION_MESSAGE}
            </AppText>
          }
        />
      )}
      {personToErase && (
        <ErasePersonDialog person={personToErase} onDismiss={() => setPersonToErase(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingVertical: spacing.lg },
  introduction: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
