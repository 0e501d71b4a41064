import { Tag } from '@callboard/ui';

const TAG_PROPS = {
  free: { label: 'Free', tone: 'success' },
  option: { label: 'On option', tone: 'warning' },
  booked: { label: 'Booked', tone: 'error' },
  unavailable: { label: 'Unavailable', tone: 'neutral' },
};

/** "Free" is shown only if `isScheduleComplete`, since a booking could be missing from the device. */
export function AvailabilityTag({ availability, isScheduleComplete }) {
  if (availability === 'free' && !isScheduleComplete) return null;
  return <Tag {...TAG_PROPS[availability]} />;
}
