const compareItems = (first, second) => first.start - second.start || second.end - first.end;

/** Splits items sorted by start into groups that are connected by overlaps. */
function splitIntoClusters(items) {
  const clusters = [];
  let clusterEnd = -Infinity;
  for (const item of items) {
    if (item.start >= clusterEnd) clusters.push([]);
    clusters.at(-1).push(item);
    clusterEnd = Math.max(clusterEnd, item.end);
  }
  return clusters;
}

/** Greedy first fit, which uses the minimum number of lanes for items sorted by start. */
function assignLanes(items) {
  const laneEnds = [];
  const blocks = items.map((item) => {
    const freeLane = laneEnds.findIndex((laneEnd) => laneEnd <= item.start);
    const lane = freeLane === -1 ? laneEnds.length : freeLane;
    laneEnds[lane] = item.end;
    return { start: item.start, end: item.end, lane, items: [item], isOverflow: false };
  });
  return { blocks, laneCount: laneEnds.length };
}

/** Fits `blocks` into one `lane` by merging those that start within `overflowLength` of each other. */
function mergeIntoLane(blocks, lane, overflowLength) {
  const merged = [];
  for (const block of blocks) {
    const previous = merged.at(-1);
    if (previous && block.start < previous.end) {
      previous.isOverflow = true;
      if (block.start < previous.start + overflowLength) {
        previous.items.push(...block.items);
        previous.end = Math.max(previous.end, block.end);
        continue;
      }
      previous.end = block.start;
    }
    merged.push({ ...block, lane });
  }
  return merged;
}

function packCluster(items, maxLaneCount, overflowLength) {
  const { blocks, laneCount } = assignLanes(items);
  if (laneCount <= maxLaneCount) return blocks.map((block) => ({ ...block, laneCount }));
  const lastLane = maxLaneCount - 1;
  const excessBlocks = blocks.filter(({ lane }) => lane >= lastLane);
  return blocks
    .filter(({ lane }) => lane < lastLane)
    .concat(mergeIntoLane(excessBlocks, lastLane, overflowLength))
    .sort((first, second) => first.start - second.start)
    .map((block) => ({ ...block, laneCount: maxLaneCount }));
}

/**
 * Packs `{start, end}` items into lanes and returns `[{start, end, lane, laneCount, items,
 * isOverflow}]`. `laneCount` is that of the block's cluster of overlaps. Items that exceed
 * `maxLaneCount` become overflow blocks in the last lane; any other block holds one item.
 */
export function packLanes(items, { maxLaneCount, overflowLength }) {
  return splitIntoClusters([...items].sort(compareItems)).flatMap((cluster) =>
    packCluster(cluster, maxLaneCount, overflowLength),
  );
}
