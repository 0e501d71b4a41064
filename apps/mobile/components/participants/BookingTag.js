import { formatOption, getOptionRank } from '@callboard/core/schedule';
import { Tag } from '@callboard/ui';
import { useScheduleQuery } from '../../context/schedule';

/** Shows an option's rank or a release. A confirmed booking is the default and has no tag. */
export function BookingTag({ event, personId }) {
  const rank = useScheduleQuery(
    (index) => getOptionRank(index, event, personId),
    [event, personId],
  );
  const { booking } = event.participants[personId];
  if (booking === 'confirmed') return null;
  if (booking === 'released') return <Tag label="Released" />;
  return <Tag tone="primary" label={formatOption(rank)} />;
}
