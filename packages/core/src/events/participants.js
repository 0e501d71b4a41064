import isEqual from 'fast-deep-equal';
import { createParticipant, isOnEvent, listParticipantIds } from '../records/index.js';

const ROLE_ORDER = ['talent', 'client', 'staff', 'other'];

/** Merges `getChanges(entry, index)` into the entry of each of `personIds`. */
export function updateParticipants(participants, personIds, getChanges) {
  const changedEntries = personIds.map((personId, index) => [
    personId,
    { ...participants[personId], ...getChanges(participants[personId], index) },
  ]);
  return { ...participants, ...Object.fromEntries(changedEntries) };
}

export function removeParticipants(participants, personIds) {
  const removedIds = new Set(personIds);
  return Object.fromEntries(Object.entries(participants).filter(([id]) => !removedIds.has(id)));
}

/** Adds person records, or books released ones again. `talentBooking` applies to talents only. */
export function addParticipants(participants, people, talentBooking = 'confirmed') {
  const addedEntries = people
    .filter(({ id }) => !isOnEvent({ participants }, id))
    .map(({ id, kind }) => {
      const booking = kind === 'talent' ? talentBooking : 'confirmed';
      return [id, createParticipant(kind, { booking, label: participants[id]?.label ?? '' })];
    });
  return { ...participants, ...Object.fromEntries(addedEntries) };
}

/** An option that is taken again has no `optionOrder` yet, so it ranks last. */
export function withBooking(entry, booking) {
  return entry.booking === booking ? entry : { ...entry, booking, optionOrder: null };
}

export function setBooking(participants, personIds, booking) {
  return updateParticipants(participants, personIds, (entry) => withBooking(entry, booking));
}

/** Gives each option that `previousParticipants` lacks the order `getNextOrder(personId)`. */
export function assignOptionOrders(previousParticipants, participants, getNextOrder) {
  const personIds = Object.keys(participants).filter((personId) => {
    const { booking, optionOrder } = participants[personId];
    const isChanged = !isEqual(previousParticipants[personId], participants[personId]);
    return booking === 'option' && optionOrder === null && isChanged;
  });
  return updateParticipants(participants, personIds, (_, index) => ({
    optionOrder: getNextOrder(personIds[index]),
  }));
}

/** Sorts by role, with released people last, then by call time, then in order of addition. */
export function sortParticipantIds(event) {
  return listParticipantIds(event).sort((firstId, secondId) => {
    const [first, second] = [event.participants[firstId], event.participants[secondId]];
    return (
      Number(isOnEvent(event, secondId)) - Number(isOnEvent(event, firstId)) ||
      ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role) ||
      (first.slot?.offsetMin ?? 0) - (second.slot?.offsetMin ?? 0)
    );
  });
}

/** Lists the people whom a save removes or releases. */
export function getRemovedPersonIds(before, after) {
  return Object.keys(before.participants).filter(
    (personId) => isOnEvent(before, personId) && !isOnEvent(after, personId),
  );
}

/** Lists the people whom a save confirms after an option or a release. */
export function getConfirmedPersonIds(before, after) {
  return Object.keys(before.participants).filter(
    (personId) =>
      before.participants[personId].booking !== 'confirmed' &&
      after.participants[personId]?.booking === 'confirmed',
  );
}

/** Lists the people whom a form edited, and whom a concurrent write has removed from `current`. */
export function getStalePersonIds(before, after, current) {
  return Object.keys(after.participants).filter(
    (personId) =>
      Object.hasOwn(before.participants, personId) &&
      !Object.hasOwn(current.participants, personId) &&
      !isEqual(before.participants[personId], after.participants[personId]),
  );
}
