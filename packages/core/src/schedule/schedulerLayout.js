import { getDayStart, getMinuteOfDay, listDays, MINUTES_PER_DAY } from '../time/index.js';
import { packLanes } from './lanes.js';

// A day column is narrow, so 08:00 to 20:00 takes most of it and each night part takes NIGHT_SHARE.
const MORNING_MINUTE = 8 * 60;
const EVENING_MINUTE = 20 * 60;
const NIGHT_SHARE = 0.05;

/** Returns the position of a wall-clock minute in a day column, from 0 to 1. */
export function getColumnPosition(minute) {
  const getProgress = (from, to) => Math.min(Math.max((minute - from) / (to - from), 0), 1);
  return (
    getProgress(0, MORNING_MINUTE) * NIGHT_SHARE +
    getProgress(MORNING_MINUTE, EVENING_MINUTE) * (1 - 2 * NIGHT_SHARE) +
    getProgress(EVENING_MINUTE, MINUTES_PER_DAY) * NIGHT_SHARE
  );
}

/** Widens a short booking to `minWidth` without entering a day that it does not cover. */
function positionEntry(entry, dayStarts, dayWidth, minWidth) {
  const getColumn = (time) => dayStarts.findLastIndex((dayStart) => dayStart <= time);
  function getOffset(time) {
    const column = getColumn(time);
    const position = time === dayStarts[column] ? 0 : getColumnPosition(getMinuteOfDay(time));
    return Math.round((column + position) * dayWidth);
  }
  const startTime = Math.max(entry.start, dayStarts[0]);
  const endTime = Math.min(entry.end, dayStarts.at(-1));
  const rightLimit = (getColumn(endTime - 1) + 1) * dayWidth;
  const start = Math.min(getOffset(startTime), rightLimit - minWidth);
  return { start, end: Math.max(getOffset(endTime), start + minWidth), entry };
}

/**
 * Maps each person who has a booking or book-out in the span to their `packLanes` blocks, in pixels.
 * `dayWidth` and `minBlockWidth` are integers.
 */
export function getSchedulerBlocks(index, span) {
  const { firstDay, dayCount, dayWidth, minBlockWidth, maxLaneCount } = span;
  const dayStarts = listDays(firstDay, dayCount + 1).map(getDayStart);
  const minWidth = Math.min(minBlockWidth, dayWidth);

  const itemsByPerson = new Map();
  for (const booking of index.getAllBookings({ start: dayStarts[0], end: dayStarts.at(-1) })) {
    if (!itemsByPerson.has(booking.personId)) itemsByPerson.set(booking.personId, []);
    itemsByPerson.get(booking.personId).push(positionEntry(booking, dayStarts, dayWidth, minWidth));
  }
  const options = { maxLaneCount, overflowLength: minWidth };
  return new Map(
    [...itemsByPerson].map(([personId, items]) => [personId, packLanes(items, options)]),
  );
}

/** Returns the top of each row, followed by the total height. */
export function getRowOffsets(personIds, blocksByPerson, { laneHeight, rowPadding }) {
  const offsets = [0];
  let offset = 0;
  for (const personId of personIds) {
    const blocks = blocksByPerson.get(personId);
    const laneCount = blocks ? Math.max(...blocks.map((block) => block.laneCount)) : 1;
    offset += laneCount * laneHeight + 2 * rowPadding;
    offsets.push(offset);
  }
  return offsets;
}
