import { assignViewSlots, getPlannerBlocks } from '@callboard/core/schedule';
import { memo, useState } from 'react';
import { useScheduleQuery } from '../../../context/schedule';
import { useToday } from '../../../hooks/useNow';
import { NowLine } from './NowLine';
import { PlannerBlock } from './PlannerBlock';

/** Returns a React key for each of `ids`. A new id takes the key of a removed one, and so its views. */
function useRecycledKeys(ids) {
  const [slots, setSlots] = useState(ids);
  if (ids.some((id) => !slots.includes(id))) setSlots(assignViewSlots(slots, ids));
  return ids.map((id) => slots.indexOf(id));
}

export const DayBlocks = memo(function DayBlocks({ dayKey, personId, metrics, actions }) {
  const today = useToday();
  const { maxLaneCount, minMinutes } = metrics;
  const blocks = useScheduleQuery(
    (index) => getPlannerBlocks(index, { dayKey, personId, maxLaneCount, minMinutes }),
    [dayKey, personId, maxLaneCount, minMinutes],
  );
  const keys = useRecycledKeys(blocks.map((block) => block.items[0].entry.id));
  return (
    <>
      {blocks.map((block, blockIndex) => (
        <PlannerBlock key={keys[blockIndex]} block={block} metrics={metrics} actions={actions} />
      ))}
      {dayKey === today && <NowLine metrics={metrics} />}
    </>
  );
});
