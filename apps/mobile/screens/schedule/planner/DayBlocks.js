import { assignViewSlots, getPlannerBlocks, getTitleMinute } from '@callboard/core/schedule';
import { memo, useState } from 'react';
import { useScheduleQuery } from '../../../context/schedule';
import { useToday } from '../../../hooks/useNow';
import { NowLine } from './NowLine';
import { PlannerBlock } from './PlannerBlock';

const getBlockId = (block) => block.items[0].entry.id;

function addNames(index, block) {
  const { event } = block.items[0].entry;
  return { ...block, names: event && !block.isOverflow ? index.getParticipantNames(event) : [] };
}

/** Returns `(block) => key`. A new block takes the key of a removed one, and so reuses its views. */
function useRecycledKeys(blocks) {
  const ids = blocks.map(getBlockId);
  const [slots, setSlots] = useState(ids);
  if (ids.some((id) => !slots.includes(id))) setSlots(assignViewSlots(slots, ids));
  return (block) => slots.indexOf(getBlockId(block));
}

export const DayBlocks = memo(function DayBlocks(props) {
  const { dayKey, personId, topMinute, metrics, actions, addAppearance } = props;
  const today = useToday();
  const { maxLaneCount, minMinutes } = metrics;
  const blocks = useScheduleQuery(
    (index) =>
      getPlannerBlocks(index, { dayKey, personId, maxLaneCount, minMinutes }).map((block) =>
        addNames(index, addAppearance(index, block)),
      ),
    [dayKey, personId, maxLaneCount, minMinutes, addAppearance],
  );
  // The two kinds of block have different views, so each recycles its own keys.
  const getEntryKey = useRecycledKeys(blocks.filter((block) => !block.isOverflow));
  const getOverflowKey = useRecycledKeys(blocks.filter((block) => block.isOverflow));
  return (
    <>
      {blocks.map((block) => (
        <PlannerBlock
          key={block.isOverflow ? `overflow ${getOverflowKey(block)}` : getEntryKey(block)}
          block={block}
          titleMinute={getTitleMinute(block, { topMinute, minMinutes })}
          metrics={metrics}
          actions={actions}
        />
      ))}
      {dayKey === today && <NowLine metrics={metrics} />}
    </>
  );
});
