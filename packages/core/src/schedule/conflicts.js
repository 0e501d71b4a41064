import { compareEntries, createEventBooking, isCancelled } from './entries.js';

/** A conflict is a 'warning' (amber) if either side is only an option, and else an 'error' (red). */
function createConflict(booking, other) {
  const isOption = booking.state === 'option' || other.state === 'option';
  return { personId: booking.personId, severity: isOption ? 'warning' : 'error', other };
}

/** Returns the conflicts of one person's booking. Two book-outs do not conflict with each other. */
export function getBookingConflicts(index, booking) {
  if (isCancelled(booking)) return [];
  return index
    .getActiveBookings(booking, booking.personId)
    .filter((other) => (other.event ? other.id !== booking.event?.id : Boolean(booking.event)))
    .map((other) => createConflict(booking, other));
}

/**
 * Returns `[{personId, severity, other}]`, where `other` is the overlapping booking. `event` is a
 * record or an unsaved `{id?, start, end, allDay, status, participants}`.
 */
export function getEventConflicts(index, event, onlyPersonId = null) {
  if (!(event.start < event.end)) return [];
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

/**
 * Returns `{severity, bookings}` for one person: the bookings in `interval` that have a conflict,
 * and those they conflict with.
 */
export function getPersonConflicts(index, personId, interval) {
  const conflicts = [];
  const bookingsByRecord = new Map();
  for (const booking of index.getActiveBookings(interval, personId)) {
    for (const conflict of getBookingConflicts(index, booking)) {
      conflicts.push(conflict);
      for (const side of [booking, conflict.other]) {
        bookingsByRecord.set(side.event ?? side.bookOut, side);
      }
    }
  }
  const bookings = [...bookingsByRecord.values()].sort(compareEntries);
  return { severity: getWorstSeverity(conflicts), bookings };
}
