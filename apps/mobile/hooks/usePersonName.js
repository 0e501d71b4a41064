import { useRecord } from '../context/agency';

/** `entry` is the participant entry, which carries the name in a talent's shared copy of an event. */
export function usePersonName(personId, entry) {
  return useRecord('people', personId)?.fullName || entry?.name || 'Hidden person';
}
