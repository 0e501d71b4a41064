import { MINUTE_MS } from '../records/index.js';
import { getLocalInterval, getTimeOnDay, getUtcDayKey } from '../time/index.js';

// An entry is a record on the time axis: `{id, start, end}` in comparable instants, plus `event` or
// `bookOut`. A booking is one person's entry; it adds `personId` and a `state` of 'confirmed',
// 'option' or 'unavailable'.

/** Returns the participant's slot clamped to the event, or null if there is none inside it. */
export function getSlotInterval(event, personId) {
  const slot = event.participants[personId]?.slot;
  if (!slot) return null;
  const getTimeAt = (offsetMin) =>
    event.allDay
      ? getTimeOnDay(getUtcDayKey(event.start), offsetMin)
      : event.start + offsetMin * MINUTE_MS;
  const start = getTimeAt(slot.offsetMin);
  const end = Math.min(getTimeAt(slot.offsetMin + slot.durationMin), getLocalInterval(event).end);
  return start < end ? { start, end, allDay: false } : null;
}

/** Returns the participant's slot, or else the event's own `{start, end, allDay}`. */
export function getParticipantInterval(event, personId) {
  const { start, end, allDay } = event;
  return getSlotInterval(event, personId) ?? { start, end, allDay };
}

export function createEventEntry(event) {
  const { start, end } = getLocalInterval(event);
  return { id: event.id, start, end, event };
}

export function createEventBooking(event, personId) {
  const { start, end } = getLocalInterval(getParticipantInterval(event, personId));
  return { id: event.id, start, end, event, personId, state: event.participants[personId].booking };
}

export function createBookOutBooking(bookOut) {
  const { start, end } = getLocalInterval(bookOut);
  return { id: bookOut.id, start, end, bookOut, personId: bookOut.personId, state: 'unavailable' };
}

export function compareIds(firstId, secondId) {
  return Number(firstId > secondId) - Number(firstId < secondId);
}

/** Orders by start, then longest first, then id. */
export function compareEntries(first, second) {
  return first.start - second.start || second.end - first.end || compareIds(first.id, second.id);
}

export function isCancelled(entry) {
  return entry.event?.status === 'cancelled';
}

/** A form's draft can have missing or reversed times. */
export function hasValidTimes({ start, end }) {
  return Number.isFinite(start) && Number.isFinite(end) && start < end;
}
