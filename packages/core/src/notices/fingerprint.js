import fnv1a from '@sindresorhus/fnv1a';
import { isOnEvent } from '../records/index.js';

/** Hashes what participants need to be told about, to detect a change since the last notice. */
export function getNoticeFingerprint(event) {
  const { title, start, end, allDay, location, status, notes, participants } = event;
  const bookings = Object.keys(participants)
    .filter((personId) => isOnEvent(event, personId))
    .sort()
    .map((personId) => {
      const { booking, slot } = participants[personId];
      return [personId, booking, slot?.offsetMin, slot?.durationMin];
    });
  return fnv1a(JSON.stringify([title, start, end, allDay, location, status, notes, bookings]), {
    size: 64,
  }).toString(36);
}
