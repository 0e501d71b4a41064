import { AppButton, AppText, EmptyState, LoadingState, spacing } from '@callboard/ui';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Screen } from '../../components/Screen';
import { useSyncStatus } from '../../context/agency';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useSignOut } from '../../hooks/useSignOut';
import { OFFLINE_MESSAGE } from '../../lib/api/ServiceError';

// Every start shows this screen while the offline copy is read, which needs no connection.
const EXPLANATION_DELAY_MS = 3000;

/** Shown until this device holds enough of the agency to draw the first tab. */
export function FirstSyncScreen() {
  const { isOnline, progress } = useSyncStatus();
  const isSlow = useHasElapsed(EXPLANATION_DELAY_MS);
  const signOut = useSignOut();
  // A centred column would jump when the explanation appears.
  const paddingTop = useWindowDimensions().height / 4;

  if (isSlow && !isOnline) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-off-outline"
          title={OFFLINE_MESSAGE}
          message="Callboard has to load your agency once. It will continue when you are back online."
        >
          <AppButton variant="secondary" label="Sign out" onPress={signOut} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <View style={[styles.column, { paddingTop }]}>
        <BrandMark size={72} />
        {/* An empty meter looks frozen, so a spinner precedes the first records. */}
        <LoadingState
          label="Loading your agency"
          progress={progress > 0 ? progress : undefined}
          style={styles.loadingState}
        />
        {isSlow && (
          <>
            <AppText variant="caption" color="textSecondary" style={styles.explanation}>
              The first load takes longest. After it, Callboard also opens without a signal.
            </AppText>
            <AppButton compact variant="text" label="Sign out" onPress={signOut} />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.sm },
  loadingState: { flexGrow: 0 },
  explanation: { maxWidth: 300, textAlign: 'center' },
});
