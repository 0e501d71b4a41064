import { RETENTION_DAYS } from '@callboard/core/records';
import { AppText, EmptyState, LoadingState, spacing } from '@callboard/ui';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ErasePersonDialog } from '../../components/person/ErasePersonDialog';
import { Screen } from '../../components/Screen';
import { useActions, useCan, useDeletedRecords, useIsOnline } from '../../context/agency';
import { DeletedRecordRow } from './DeletedRecordRow';

const RETENTION_MESSAGE = `Deleted events, people and templates stay here for ${RETENTION_DAYS} days. Restoring one brings back its links too.`;
const INCOMPLETE_MESSAGE = 'Needs connection to list events from earlier months.';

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

/** Fetches the deleted events that are older than the offline copy. Returns 'loading', 'ready' or 'failed'. */
function useOlderDeletedEvents() {
  const { loadDeletedEvents } = useActions();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (!isOnline) return;
    loadDeletedEvents().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [loadDeletedEvents, isOnline]);

  return status === 'loading' && !isOnline ? 'failed' : status;
}

export function RecentlyDeletedScreen() {
  const loadStatus = useOlderDeletedEvents();
  const message =
    loadStatus === 'failed' ? `${RETENTION_MESSAGE} ${INCOMPLETE_MESSAGE}` : RETENTION_MESSAGE;
  const items = useRestorableItems();
  const isEmpty = items.length === 0;
  const [personToErase, setPersonToErase] = useState(null);

  return (
    <Screen title="Recently deleted" scroll={isEmpty}>
      {isEmpty && loadStatus === 'loading' && <LoadingState label="Loading deleted items" />}
      {isEmpty && loadStatus !== 'loading' && (
        <EmptyState icon="trash-can-outline" title="Nothing deleted" message={message} />
      )}
      {!isEmpty && (
        <FlashList
          data={items}
          keyExtractor={getItemKey}
          renderItem={({ item }) => <DeletedRecordRow {...item} onErase={setPersonToErase} />}
          contentContainerStyle={styles.listContent}
          ListHeaderComponent={
            <AppText variant="caption" color="textSecondary" style={styles.introduction}>
              {message}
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
