import { memo } from 'react';
import { SlotSurface } from '../dated/SlotSurface';

export const FreeCells = memo(function FreeCells({ personId, personName, metrics, actions }) {
  return (
    <SlotSurface
      label={`Start an event for ${personName}`}
      slotSize={metrics.dayWidth}
      slotCount={metrics.dayCount}
      onSelect={(dayOffset) => actions.createEventOnPage({ dayOffset, personId })}
      style={{ left: metrics.nameWidth }}
    />
  );
});
