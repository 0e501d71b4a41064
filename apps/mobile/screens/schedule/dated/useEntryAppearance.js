import { describeEntry } from '@callboard/core/schedule';
import { useAppTheme } from '@callboard/ui';
import { useScheduleQuery } from '../../../context/schedule';
import { useEventType } from '../../../hooks/useEventType';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

const STATUS_ICONS = { draft: 'pencil-outline', done: 'check' };

/** Returns `describeEntry` for a Planner or Scheduler block, with its `tint` and `statusIcon`. */
export function useEntryAppearance(entry) {
  const { colors, tones } = useAppTheme();
  const timeFormat = useTimeFormat();
  const type = useEventType(entry.event?.typeId);
  const description = useScheduleQuery(
    (index) => describeEntry(index, entry, timeFormat),
    [entry, timeFormat],
  );
  const isMuted = entry.bookOut || description.status === 'cancelled';
  const tint = isMuted ? { ...tones.neutral, solid: colors.outline } : type.tint;
  return { ...description, tint, statusIcon: STATUS_ICONS[description.status] };
}
