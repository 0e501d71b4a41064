import { getLocalInterval } from '../time/index.js';
import { isCancelled } from './entries.js';

const AVAILABILITY_BY_STATE = { option: 'option', confirmed: 'booked', unavailable: 'unavailable' };
const PRECEDENCE = ['free', 'option', 'booked', 'unavailable'];

function applyBooking(availability, booking) {
  const candidate = AVAILABILITY_BY_STATE[booking.state];
  return PRECEDENCE.indexOf(candidate) > PRECEDENCE.indexOf(availability)
    ? candidate
    : availability;
}

/**
 * Returns 'free', 'option', 'booked' or 'unavailable' for `interval`, `{start, end, allDay?}` as
 * stored. `excludedEventId` is the event being edited.
 */
export function getAvailability(index, personId, interval, excludedEventId = null) {
  return index
    .getActiveBookings(getLocalInterval(interval), personId)
    .filter((booking) => booking.bookOut || booking.id !== excludedEventId)
    .reduce(applyBooking, 'free');
}

/** Maps everyone who is not free to their availability. The cost is independent of the roster size. */
export function getAvailabilityByPerson(index, interval, excludedEventId = null) {
  const availabilityByPerson = new Map();
  for (const booking of index.getAllBookings(getLocalInterval(interval))) {
    if (isCancelled(booking) || (booking.event && booking.id === excludedEventId)) continue;
    const availability = availabilityByPerson.get(booking.personId) ?? 'free';
    availabilityByPerson.set(booking.personId, applyBooking(availability, booking));
  }
  return availabilityByPerson;
}
