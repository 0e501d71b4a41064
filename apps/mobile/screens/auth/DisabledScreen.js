import { AppButton, EmptyState } from '@callboard/ui';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { Screen } from '../../components/Screen';
import { DISABLED_MESSAGE } from '../../lib/api/ServiceError';
import { useSignOut } from '../../lib/useSignOut';

export function DisabledScreen() {
  const signOut = useSignOut();

  // The sync engine wipes the records; cached photos are outside it.
  useEffect(() => {
    Image.clearDiskCache();
  }, []);

  return (
    <Screen>
      <EmptyState
        icon="account-lock-outline"
        title={DISABLED_MESSAGE}
        message="The agency’s records have been removed from this device."
      >
        <AppButton label="Sign out" onPress={signOut} />
      </EmptyState>
    </Screen>
  );
}
