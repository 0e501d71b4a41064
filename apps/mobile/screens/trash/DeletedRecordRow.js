import { getRemainingRetentionDays } from '@callboard/core/people';
import { PERSON_KIND_LABELS } from '@callboard/core/records';
import { formatCount } from '@callboard/core/text';
import { formatDay, getDayRange } from '@callboard/core/time';
import { AppButton, IconAction, isLargeText, ItemRow, Panel, spacing } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/agency';
import { useNow } from '../../hooks/useNow';
import { useRestoreRecord } from '../../hooks/useRestoreRecord';

const SUMMARIZERS = {
  events: (event) => ({
    icon: 'calendar-blank-outline',
    name: event.title,
    description: `Event on ${formatDay(getDayRange(event).firstDay)}`,
  }),
  people: (person) => ({
    icon: 'account-outline',
    name: person.fullName,
    description: PERSON_KIND_LABELS[person.kind],
  }),
  templates: (template) => ({ icon: 'content-copy', name: template.name, description: 'Template' }),
};

export const DeletedRecordRow = memo(function DeletedRecordRow({ collection, record, onErase }) {
  const restoreRecord = useRestoreRecord();
  const canErase = useAccount().role === 'admin' && collection === 'people';
  const remainingDays = getRemainingRetentionDays(record, useNow());
  const { icon, name, description } = SUMMARIZERS[collection](record);
  const remainingText =
    remainingDays > 0 ? `${formatCount(remainingDays, 'day')} left` : 'Last day';
  const isStacked = isLargeText();
  const actions = (
    <>
      {canErase && (
        <IconAction
          icon="delete-forever-outline"
          label={`Erase ${name} for good`}
          color="textSecondary"
          onPress={() => onErase(record)}
        />
      )}
      <AppButton
        compact
        variant="text"
        label="Restore"
        aria-label={`Restore ${name}`}
        onPress={() => restoreRecord(collection, record.id, `${name} restored`)}
      />
    </>
  );

  return (
    <Panel divided style={styles.card}>
      <ItemRow
        icon={icon}
        title={name}
        subtitle={`${description} · ${remainingText}`}
        numberOfLines={2}
        action={!isStacked && actions}
      />
      {isStacked && <View style={styles.stackedActions}>{actions}</View>}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  stackedActions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
});
