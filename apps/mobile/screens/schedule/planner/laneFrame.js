/** Returns the `left` and `width` of a block's lane. */
export function getLaneFrame({ lane, laneCount }, { gutterWidth, dayWidth }) {
  const width = dayWidth / laneCount;
  return { left: gutterWidth + lane * width, width };
}
