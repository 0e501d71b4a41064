import { ConfirmProvider, LoadingState } from '@callboard/ui';
import { Screen } from '../components/Screen';
import { AgencyProvider, useAccount, useSyncStatus } from '../context/agency';
import { useAuth } from '../context/auth';
import { PushProvider } from '../context/push';
import { ScheduleProvider } from '../context/schedule';
import { UploadProvider } from '../context/uploads';
import { DisabledScreen } from '../screens/auth/DisabledScreen';
import { FirstSyncScreen } from '../screens/auth/FirstSyncScreen';
import { syncRoutes } from '../screens/sync/routes';
import { AgencyNavigation } from './AgencyNavigation';
import { AuthNavigation } from './AuthNavigation';
import { PlainStack } from './PlainStack';

// A disabled account can still open Sync to copy its refused edits.
const DISABLED_ROUTES = [
  { name: 'Disabled', getComponent: () => DisabledScreen, title: 'Account disabled' },
  ...syncRoutes,
];

function MemberNavigation() {
  const isReady = useSyncStatus((status) => status.isReady);
  const account = useAccount();
  if (!isReady) {
    return (
      <ConfirmProvider>
        <FirstSyncScreen />
      </ConfirmProvider>
    );
  }
  return account?.state === 'active' ? (
    <AgencyNavigation />
  ) : (
    <PlainStack routes={DISABLED_ROUTES} />
  );
}

export function RootNavigation() {
  const { isLoaded, user, ending } = useAuth();
  if (!isLoaded) return null;
  if (ending) {
    return (
      <Screen>
        <LoadingState label="Signing out" />
      </Screen>
    );
  }
  if (!user?.agencyId) return <AuthNavigation />;

  return (
    <AgencyProvider userId={user.id} agencyId={user.agencyId}>
      <ScheduleProvider>
        <UploadProvider userId={user.id} agencyId={user.agencyId}>
          <PushProvider userId={user.id} agencyId={user.agencyId}>
            <MemberNavigation />
          </PushProvider>
        </UploadProvider>
      </ScheduleProvider>
    </AgencyProvider>
  );
}
