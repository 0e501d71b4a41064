import { PERSON_KINDS } from '../records/index.js';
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

/** Returns the `packLanes` blocks of each of `personIds`, in pixels. The widths are integers. */
export function getSchedulerBlocks(index, personIds, span) {
  const { firstDay, dayCount, dayWidth, minBlockWidth, maxLaneCount } = span;
  const dayStarts = listDays(firstDay, dayCount + 1).map(getDayStart);
  const interval = { start: dayStarts[0], end: dayStarts.at(-1) };
  const minWidth = Math.min(minBlockWidth, dayWidth);
  return personIds.map((personId) => {
    const items = index
      .getEntries(interval, personId)
      .map((entry) => positionEntry(entry, dayStarts, dayWidth, minWidth));
    return packLanes(items, { maxLaneCount, overflowLength: minWidth });
  });
}

/**
 * Returns the ids of the first `rowLimit` of `people`, by kind and then in their given order. With a
 * `bookedInterval`, it skips those who have no event or book-out in it.
 */
export function getSchedulerRowIds(index, people, { rowLimit, bookedInterval = null }) {
  const bookedIds =
    bookedInterval && new Set(index.getAllBookings(bookedInterval).map(({ personId }) => personId));
  const rowIds = [];
  for (const kind of PERSON_KINDS) {
    for (const person of people) {
      if (rowIds.length === rowLimit) return rowIds;
      if (person.kind === kind && (!bookedIds || bookedIds.has(person.id))) rowIds.push(person.id);
    }
  }
  return rowIds;
}

/** Returns the top of each row, followed by the total height. */
export function getRowOffsets(blocksByRow, { laneHeight, rowPadding }) {
  const offsets = [0];
  for (const blocks of blocksByRow) {
    const laneCount = Math.max(1, ...blocks.map((block) => block.laneCount));
    offsets.push(offsets.at(-1) + laneCount * laneHeight + 2 * rowPadding);
  }
  return offsets;
}

export function getRowIndexAt(offsets, position) {
  return Math.max(
    offsets.findLastIndex((offset) => offset <= position),
    0,
  );
}
