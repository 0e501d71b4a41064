import { getColumnPosition } from '@callboard/core/schedule';

const TICK_SETS = [
  { minDayWidth: 250, hours: [8, 10, 12, 14, 16, 18] },
  { minDayWidth: 150, hours: [10, 14, 18] },
  { minDayWidth: 0, hours: [] },
];

/** Returns the `{hour, left}` marks that fit into a day column. */
export function getHourTicks(dayWidth) {
  return TICK_SETS.find(({ minDayWidth }) => dayWidth >= minDayWidth).hours.map((hour) => ({
    hour,
    left: Math.round(getColumnPosition(hour * 60) * dayWidth),
  }));
}
