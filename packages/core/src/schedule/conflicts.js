import { hasOverlap } from '../time/index.js';
import { createEventBooking, hasValidTimes, isCancelled } from './entries.js';

/** A conflict is a 'warning' (amber) if either side is only an option, and else an 'error' (red). */
function createConflict(booking, other) {
  const isOption = booking.state === 'option' || other.state === 'option';
  return { personId: booking.personId, severity: isOption ? 'warning' : 'error', other };
}

/** An event does not conflict with its own saved version, nor a book-out with another book-out. */
function findConflicts(booking, candidates) {
  return candidates
    .filter((other) => hasOverlap(booking, other))
    .filter((other) => (other.event ? other.id !== booking.event?.id : Boolean(booking.event)))
    .map((other) => createConflict(booking, other));
}

export function getBookingConflicts(index, booking) {
  if (isCancelled(booking)) return [];
  return findConflicts(booking, index.getActiveBookings(booking, booking.personId));
}

/**
 * Returns `[{personId, severity, other}]`, where `other` is the overlapping booking. `event` is a
 * record or an unsaved `{id?, start, end, allDay, status, participants}`.
 */
export function getEventConflicts(index, event, onlyPersonId = null) {
  if (!hasValidTimes(event)) return [];
  return index
    .getActiveParticipantIds(event)
    .filter((personId) => !onlyPersonId || personId === onlyPersonId)
    .flatMap((personId) => getBookingConflicts(index, createEventBooking(event, personId)));
}

/** Returns 'error', 'warning', or null for no conflicts. */
export function getWorstSeverity(conflicts) {
  if (conflicts.length === 0) return null;
  return conflicts.some(({ severity }) => severity === 'error') ? 'error' : 'warning';
}

/** Returns `{severity, bookings}` for one person's bookings that conflict within `interval`. */
export function getPersonConflicts(index, personId, interval) {
  const bookings = index.getActiveBookings(interval, personId);
  const conflictLists = bookings.map((booking) => findConflicts(booking, bookings));
  return {
    severity: getWorstSeverity(conflictLists.flat()),
    bookings: bookings.filter((_, position) => conflictLists[position].length > 0),
  };
}
