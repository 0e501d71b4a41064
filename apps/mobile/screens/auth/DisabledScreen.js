import { AppButton, EmptyState } from '@callboard/ui';
import { useEffect } from 'react';
import { Screen } from '../../components/Screen';
import { wipeCaches } from '../../context/wipeAccountData';
import { useSignOut } from '../../hooks/useSignOut';
import { DISABLED_MESSAGE } from '../../lib/api/ServiceError';

export function DisabledScreen() {
  const signOut = useSignOut();

  // The sync engine wipes the records; cached files are outside it.
  useEffect(() => {
    wipeCaches();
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
