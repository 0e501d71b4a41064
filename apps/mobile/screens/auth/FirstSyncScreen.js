import { AppButton, EmptyState, LoadingState } from '@callboard/ui';
import { Screen } from '../../components/Screen';
import { useSyncStatus } from '../../context/agency';
import { useSignOut } from '../../hooks/useSignOut';
import { OFFLINE_MESSAGE } from '../../lib/api/ServiceError';

/** Shown until this device holds enough of the agency to draw the first tab. */
export function FirstSyncScreen() {
  const { isOnline, progress } = useSyncStatus();
  const signOut = useSignOut();
  return (
    <Screen>
      {isOnline ? (
        <LoadingState label="Loading your agency" progress={progress} />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title={OFFLINE_MESSAGE}
          message="Callboard has to load your agency once. It will continue when you are back online."
        >
          <AppButton variant="secondary" label="Sign out" onPress={signOut} />
        </EmptyState>
      )}
    </Screen>
  );
}
