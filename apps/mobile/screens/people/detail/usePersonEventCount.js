import { withTimeout } from '@callboard/core/timeout';
import { useEffect, useState } from 'react';
import { useSyncStatus } from '../../../context/agency';
import { useScheduleQuery } from '../../../context/schedule';
import { useServices } from '../../../context/services';

const COUNT_TIMEOUT_MS = 10_000;
const ALL_TIME = { start: -Infinity, end: Infinity };

/** Returns `{ count, isExact }`, or null while the server is counting. The device lacks older events. */
export function usePersonEventCount(personId) {
  const { api } = useServices();
  const { isOnline, pendingCount } = useSyncStatus();
  const localCount = useScheduleQuery(
    (index) => index.getEventEntries(ALL_TIME, personId).length,
    [personId],
  );
  const [serverResult, setServerResult] = useState(null);
  const hasUnsentEdits = pendingCount > 0;

  useEffect(() => {
    if (!isOnline) return undefined;
    let isCurrent = true;
    withTimeout(api.people.countPersonEvents({ personId }), COUNT_TIMEOUT_MS).then(
      ({ count }) => isCurrent && setServerResult({ count, isExact: !hasUnsentEdits }),
      () => isCurrent && setServerResult({ count: 0, isExact: false }),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, personId, isOnline, hasUnsentEdits]);

  if (!serverResult) return isOnline ? null : { count: localCount, isExact: false };
  return { ...serverResult, count: Math.max(serverResult.count, localCount) };
}
