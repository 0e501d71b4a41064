import { usePreference } from '../context/preferences';

/** Returns `[units, setUnits]`, where `units` is 'metric' or 'imperial'. */
export function useUnits() {
  return usePreference('units', 'metric');
}
