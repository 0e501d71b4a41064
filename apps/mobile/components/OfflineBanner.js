import { formatCount } from '@callboard/core/text';
import { AppText, Icon, spacing, TOUCH_TARGET, Touchable, useAppTheme } from '@callboard/ui';
import { useNetInfo } from '@react-native-community/netinfo';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline, useSyncStatus } from '../context/agency';
import { useAuth } from '../context/auth';
import { useUploads } from '../context/uploads';

function Strip({ icon, message, tone = 'strong', onPress }) {
  const { background, text } = useAppTheme().tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      role={onPress ? 'button' : 'status'}
      aria-live="polite"
      onPress={onPress}
      style={[styles.strip, onPress && styles.pressable, { backgroundColor: background }]}
    >
      <Icon name={icon} size={16} color={text} />
      <AppText variant="caption" color={text} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-right" size={16} color={text} />}
    </Container>
  );
}

function QueueStrip() {
  const waitingCount = useSyncStatus((status) => status.pendingCount) + useUploads().length;
  const message =
    waitingCount > 0
      ? `Offline. ${formatCount(waitingCount, 'change')} will sync later.`
      : 'Offline';
  return <Strip icon="cloud-off-outline" message={message} />;
}

function SyncStrips() {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isOnline = useIsOnline();
  const refusedCount = useSyncStatus((status) => status.refusedCount);
  const isUpdateRequired = useSyncStatus((status) => status.isUpdateRequired);
  return (
    <>
      {!isOnline && <QueueStrip />}
      {isUpdateRequired && (
        <Strip icon="update" tone="warning" message="Update Callboard to keep syncing." />
      )}
      {refusedCount > 0 && route && route.name !== 'Sync' && (
        <Strip
          icon="alert"
          tone="error"
          message={`${formatCount(refusedCount, 'change')} not saved. Review`}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
    </>
  );
}

function NetworkStrip() {
  // `isConnected` is null while the state is unknown.
  const { isConnected } = useNetInfo();
  return isConnected === false ? <Strip icon="cloud-off-outline" message="Offline" /> : null;
}

export function OfflineBanner() {
  const { user } = useAuth();
  return user?.agencyId ? <SyncStrips /> : <NetworkStrip />;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
  },
  pressable: { minHeight: TOUCH_TARGET },
  message: { flexShrink: 1 },
});
