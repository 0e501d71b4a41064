import { getPlannerBlocks } from '@callboard/core/schedule';
import { memo } from 'react';
import { useScheduleQuery } from '../../../context/schedule';
import { useToday } from '../../../lib/useNow';
import { NowLine } from './NowLine';
import { PlannerBlock } from './PlannerBlock';

export const DayBlocks = memo(function DayBlocks({ dayKey, personId, metrics, actions }) {
  const today = useToday();
  const { maxLaneCount, minMinutes } = metrics;
  const blocks = useScheduleQuery(
    (index) => getPlannerBlocks(index, { dayKey, personId, maxLaneCount, minMinutes }),
    [dayKey, personId, maxLaneCount, minMinutes],
  );
  return (
    <>
      {blocks.map((block) => (
        <PlannerBlock
          key={block.items[0].entry.id}
          block={block}
          metrics={metrics}
          actions={actions}
        />
      ))}
      {dayKey === today && <NowLine metrics={metrics} />}
    </>
  );
});
