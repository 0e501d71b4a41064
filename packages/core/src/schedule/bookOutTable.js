import { hasOverlap } from '../time/index.js';
import { compareEntries, createBookOutBooking } from './entries.js';

/** Indexes book-outs by person. They can last for years, so they are not copied into day buckets. */
export function createBookOutTable(bookOuts) {
  const bookingsById = new Map();
  const bookingsByPerson = new Map();

  function setRecord(bookOutId, bookOut) {
    const previous = bookingsById.get(bookOutId);
    if (previous) {
      bookingsById.delete(bookOutId);
      bookingsByPerson.get(previous.personId).delete(previous);
    }
    if (!bookOut || bookOut.deleted) return;
    const booking = createBookOutBooking(bookOut);
    bookingsById.set(bookOutId, booking);
    if (!bookingsByPerson.has(booking.personId)) bookingsByPerson.set(booking.personId, new Set());
    bookingsByPerson.get(booking.personId).add(booking);
  }

  function getBookings(interval, personId) {
    const candidates = personId ? (bookingsByPerson.get(personId) ?? []) : bookingsById.values();
    return [...candidates].filter((booking) => hasOverlap(booking, interval)).sort(compareEntries);
  }

  bookOuts.forEach((bookOut) => setRecord(bookOut.id, bookOut));
  return { setRecord, getBookings };
}
