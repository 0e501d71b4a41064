import { formatCount } from '@callboard/core/text';
import { AppButton, AppText, Icon, Panel, ProgressMeter, spacing } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useActions, useSyncStatus } from '../../context/agency';
import { useTimeFormat } from '../../hooks/useTimeFormat';

function getHeadline(
  { isOnline, isUpdateRequired, progress, pendingCount, refusedCount },
  uploads,
) {
  const refusedUploadCount = uploads.filter(({ state }) => state === 'refused').length;
  const unsavedCount = refusedCount + refusedUploadCount;
  if (isUpdateRequired)
    return { icon: 'update', color: 'error', title: 'Update Callboard to sync' };
  if (!isOnline)
    return { icon: 'cloud-off-outline', color: 'textSecondary', title: 'No connection' };
  if (progress !== null || pendingCount > 0 || uploads.length > refusedUploadCount) {
    return { icon: 'cloud-sync-outline', color: 'primary', title: 'Syncing…' };
  }
  if (unsavedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      color: 'error',
      title: `${formatCount(unsavedCount, 'change')} not saved`,
    };
  }
  return { icon: 'cloud-check-outline', color: 'success', title: 'Everything is synced' };
}

export function SyncSummary({ uploads }) {
  const status = useSyncStatus();
  const { reconnect } = useActions();
  const { formatDateTime } = useTimeFormat();
  const { icon, color, title } = getHeadline(status, uploads);

  return (
    <Panel>
      <View style={styles.headline}>
        <Icon name={icon} color={color} size={32} />
        <View style={styles.text} aria-live="polite">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {status.lastSyncedAt
              ? `Last synced ${formatDateTime(status.lastSyncedAt)}`
              : 'Not synced yet'}
          </AppText>
        </View>
      </View>
      {status.progress !== null && (
        <ProgressMeter label="Loading your agency" progress={status.progress} />
      )}
      <AppText color="textSecondary">
        What you save is kept on this device first, and sent to your agency as soon as there is a
        connection.
      </AppText>
      {!status.isOnline && <AppButton label="Try now" variant="secondary" onPress={reconnect} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
