import moment from 'moment';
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

/** Returns 1 for a first option, 2 for a second, and null if the person is not on option. */
export function getOptionRank(index, event, personId) {
  if (event.participants[personId]?.booking !== 'option' || event.status === 'cancelled') {
    return null;
  }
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

/**
 * Returns the writes, `[{event, optionOrder}]`, that move this option to `rank`. That is one write
 * unless its new neighbours have equal or missing orders, in which case all are renumbered.
 */
export function planOptionReorder(index, event, personId, rank) {
  const rivals = getRivalOptions(index, event, personId);
  if (rivals.length === 0) return [];
  const position = Math.min(Math.max(rank - 1, 0), rivals.length);
  const orders = rivals.map((rival) => getOptionOrder(rival, personId));
  const lowerOrder = orders[position - 1] ?? orders[0] - 2;
  const upperOrder = orders[position] ?? lowerOrder + 2;
  if (lowerOrder < upperOrder && upperOrder < LAST) {
    return [{ event, optionOrder: (lowerOrder + upperOrder) / 2 }];
  }
  const firstOrder = orders[0] === LAST ? 1 : orders[0];
  const queue = [...rivals.slice(0, position), event, ...rivals.slice(position)];
  return queue.map((queued, offset) => ({ event: queued, optionOrder: firstOrder + offset }));
}

/** "1st", "2nd", ... */
export function formatRank(rank) {
  return moment.localeData().ordinal(rank);
}
