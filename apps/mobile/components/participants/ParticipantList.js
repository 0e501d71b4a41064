import { AppButton, Panel } from '@callboard/ui';
import { useState } from 'react';

const PAGE_SIZE = 25;

/** A card of rows inside a scrolling screen. A large cast is drawn a page at a time. */
export function ParticipantList({ personIds, renderRow, footer }) {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const nextRowCount = Math.min(personIds.length - rowLimit, rowLimit);
  return (
    <Panel divided>
      {personIds.slice(0, rowLimit).map(renderRow)}
      {nextRowCount > 0 && (
        <AppButton
          compact
          variant="text"
          label={`Show ${nextRowCount} more of ${personIds.length}`}
          onPress={() => setRowLimit(rowLimit + nextRowCount)}
        />
      )}
      {footer}
    </Panel>
  );
}
