import { OverflowMenu, Panel, SectionHeading, spacing } from '@callboard/ui';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemList } from '../../components/ItemList';
import { UploadList } from '../../components/media/UploadList';
import { MAX_CONTENT_WIDTH, Screen } from '../../components/Screen';
import { useQueueSummary } from '../../context/agency';
import { useUploads } from '../../context/uploads';
import { EntryHeading } from './EntryHeading';
import { RefusedEditCard } from './RefusedEditCard';
import { SyncSummary } from './SyncSummary';
import { useRefusedActions } from './useRefusedActions';

function RefusedHeading({ groups }) {
  const { canRetry, retryEntries } = useRefusedActions();
  return (
    <SectionHeading
      title="Not saved"
      actionLabel={canRetry && groups.length > 1 ? 'Retry all' : undefined}
      onAction={() => retryEntries(groups.flat())}
    />
  );
}

function PendingEditCard({ entry }) {
  return (
    <Panel>
      <EntryHeading entry={entry} />
    </Panel>
  );
}

const ROW_COMPONENTS = {
  summary: SyncSummary,
  refusedHeading: RefusedHeading,
  refused: RefusedEditCard,
  heading: SectionHeading,
  uploads: UploadList,
  pending: PendingEditCard,
};

function buildRows({ refusedGroups, pendingEntries }, uploads) {
  const createRow = (type, props, key = type) => ({ type, props, key });
  const createHeading = (title) => createRow('heading', { title }, title);
  return [
    createRow('summary', { uploads }),
    refusedGroups.length > 0 && createRow('refusedHeading', { groups: refusedGroups }),
    ...refusedGroups.map((entries) =>
      createRow('refused', { entries }, `refused/${entries[0].operation.id}`),
    ),
    uploads.length > 0 && createHeading(`Photos waiting (${uploads.length})`),
    uploads.length > 0 && createRow('uploads', { uploads }),
    pendingEntries.length > 0 && createHeading(`Changes waiting (${pendingEntries.length})`),
    ...pendingEntries.map((entry) => createRow('pending', { entry }, entry.operation.id)),
  ].filter(Boolean);
}

function renderRow({ item: { type, props } }) {
  const RowComponent = ROW_COMPONENTS[type];
  return (
    <View style={styles.row}>
      <RowComponent {...props} />
    </View>
  );
}

export function SyncScreen() {
  const queueSummary = useQueueSummary();
  const uploads = useUploads();
  const { discardEntries } = useRefusedActions();
  const rows = useMemo(() => buildRows(queueSummary, uploads), [queueSummary, uploads]);
  const { refusedGroups } = queueSummary;

  return (
    <Screen
      title="Sync"
      scroll={false}
      actions={
        refusedGroups.length > 1 && (
          <OverflowMenu
            items={[
              {
                label: 'Discard all not saved',
                icon: 'delete-outline',
                danger: true,
                onPress: () => discardEntries(refusedGroups.flat()),
              },
            ]}
          />
        )
      }
    >
      <ItemList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.lg },
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
