import moment from 'moment';
import { getOrderChanges } from '../ordering/index.js';
import { ALL_TIME } from '../time/index.js';
import { compareIds, createEventBooking, hasValidTimes } from './entries.js';

const LAST = Number.MAX_SAFE_INTEGER;

const getOptionOrder = (event, personId) => event.participants[personId].optionOrder ?? LAST;

/** Two offline devices can assign the same `optionOrder`; creation time and id break the tie. */
function compareOptions(first, second, personId) {
  return (
    getOptionOrder(first, personId) - getOptionOrder(second, personId) ||
    (first.createdAt ?? LAST) - (second.createdAt ?? LAST) ||
    compareIds(first.id, second.id)
  );
}

/** Returns the other events that hold the person on option at an overlapping time, by rank. */
export function getRivalOptions(index, event, personId) {
  if (!hasValidTimes(event)) return [];
  return index
    .getActiveBookings(createEventBooking(event, personId), personId)
    .filter((other) => other.state === 'option' && other.id !== event.id)
    .map((other) => other.event)
    .sort((first, second) => compareOptions(first, second, personId));
}

export function isOnOption(event, personId) {
  return event.participants[personId]?.booking === 'option' && event.status !== 'cancelled';
}

/**
 * Returns 1 for a first option and 2 for a second. Returns null if the person is not on option, and
 * for a shared copy, which has no `optionOrder`.
 */
export function getOptionRank(index, event, personId) {
  if (event.shared || !isOnOption(event, personId)) return null;
  const rivals = getRivalOptions(index, event, personId);
  return rivals.filter((rival) => compareOptions(rival, event, personId) < 0).length + 1;
}

/** Returns the `optionOrder` that puts a new option behind all of the person's existing ones. */
export function getNextOptionOrder(index, personId) {
  const orders = index
    .getEventEntries(ALL_TIME, personId)
    .map(({ event }) => event.participants[personId].optionOrder ?? 0);
  return orders.reduce((highest, order) => Math.max(highest, order), 0) + 1;
}

/** Returns the writes, `[{event, optionOrder}]`, that move this option to `rank`. */
export function planOptionReorder(index, event, personId, rank) {
  const queue = [event, ...getRivalOptions(index, event, personId)].sort((first, second) =>
    compareOptions(first, second, personId),
  );
  // An option without an order gets one, or nothing could be moved behind it.
  const nextOrder = getNextOptionOrder(index, personId);
  const items = queue.map(({ participants }, position) => ({
    id: position,
    order: participants[personId].optionOrder ?? nextOrder + position,
  }));
  const toIndex = Math.min(rank, queue.length) - 1;
  for (const change of getOrderChanges(items, queue.indexOf(event), toIndex))
    items[change.id] = change;
  return queue
    .map((queued, position) => ({ event: queued, optionOrder: items[position].order }))
    .filter((write) => write.optionOrder !== write.event.participants[personId].optionOrder);
}

/** "1st", "2nd", ... */
export function formatRank(rank) {
  return moment.localeData().ordinal(rank);
}

/** "2nd option", or "Option" if `rank` is null. */
export function formatOption(rank) {
  return rank ? `${formatRank(rank)} option` : 'Option';
}
