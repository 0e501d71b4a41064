import { Callout } from '@callboard/ui';
import { useIsOnline } from '../context/agency';
import { OFFLINE_MESSAGE } from '../lib/api/ServiceError';

/** Says, while offline, why the server-only actions near it are disabled. */
export function ConnectionNotice() {
  if (useIsOnline()) return null;
  return (
    <Callout tone="warning" icon="cloud-off-outline">
      {OFFLINE_MESSAGE}
    </Callout>
  );
}
