import { getScope } from '@callboard/core/permissions';
import { getLocalInterval } from '@callboard/core/time';
import { useAccount, useEventRange } from '../context/agency';

/**
 * Tells whether this device holds every booking that overlaps `interval`, and loads older ones.
 * Returns 'ready', 'loading', 'offline', or 'restricted' if the account cannot view all events.
 */
export function useScheduleCoverage(interval) {
  const { start, end } = getLocalInterval(interval);
  const rangeStatus = useEventRange(start, end);
  return getScope(useAccount(), 'events', 'view') === 'all' ? rangeStatus : 'restricted';
}
