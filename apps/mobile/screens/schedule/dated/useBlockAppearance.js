import { describeEntry } from '@callboard/core/schedule';
import { useAppTheme } from '@callboard/ui';
import { useCallback } from 'react';
import { useEventTypeLookup } from '../../../hooks/useEventType';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

const STATUS_ICONS = { draft: 'pencil-outline', done: 'check' };

/**
 * Returns `addAppearance(index, block)`. A block's `appearance` is `describeEntry` with a `tint` and a
 * `statusIcon`. A page or row adds it in one query, so that its blocks need no subscriptions.
 */
export function useBlockAppearance() {
  const { colors, tones } = useAppTheme();
  const timeFormat = useTimeFormat();
  const getEventType = useEventTypeLookup();
  return useCallback(
    (index, block) => {
      if (block.isOverflow) return block;
      const { entry } = block.items[0];
      const description = describeEntry(index, entry, timeFormat);
      const isMuted = entry.bookOut || description.status === 'cancelled';
      const tint = isMuted
        ? { ...tones.neutral, solid: colors.outline }
        : getEventType(entry.event.typeId).tint;
      const statusIcon = STATUS_ICONS[description.status];
      return { ...block, appearance: { ...description, tint, statusIcon } };
    },
    [colors, tones, timeFormat, getEventType],
  );
}
