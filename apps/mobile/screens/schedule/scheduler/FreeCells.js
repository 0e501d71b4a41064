import { memo } from 'react';
import { Deferred } from '../dated/Deferred';
import { SlotSurface } from '../dated/SlotSurface';

export const FreeCells = memo(function FreeCells({ personId, personName, metrics, actions }) {
  return (
    <Deferred>
      <SlotSurface
        label={`Start an event for ${personName}`}
        slotSize={metrics.dayWidth}
        slotCount={metrics.dayCount}
        onSelect={(dayOffset) => actions.createEventOnPage({ dayOffset, personId })}
        style={{ left: metrics.nameWidth }}
      />
    </Deferred>
  );
});
