import { formatCount } from '@callboard/core/text';
import { AppText, createThemedStyles, Icon, spacing } from '@callboard/ui';
import { createContext, useContext } from 'react';
import { View } from 'react-native';

/** Filled from the sync engine for a member, and from the device's network state before sign-in. */
export const ConnectionContext = createContext({ isOnline: true, pendingCount: 0 });

export function OfflineBanner() {
  const styles = useStyles();
  const { isOnline, pendingCount } = useContext(ConnectionContext);
  if (isOnline) return null;

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="onInverseSurface" />
      <AppText variant="caption" color="onInverseSurface" style={styles.message}>
        {pendingCount > 0
          ? `Offline. ${formatCount(pendingCount, 'change')} will sync later.`
          : 'Offline'}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexShrink: 1 },
}));
