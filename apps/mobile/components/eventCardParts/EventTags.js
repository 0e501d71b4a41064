import { formatOption } from '@callboard/core/schedule';
import { Tag } from '@callboard/ui';
import { useIsPending } from '../../context/agency';
import { CONFLICT_ICONS } from '../conflictIcons';
import { EventStatusTag } from '../EventStatusTag';
import { PendingTag } from '../PendingTag';

/** "Confirmed" is the default state, so any other tag replaces it. */
export function EventTags({ event, overview: { severity, isOption, optionRank } }) {
  const isPending = useIsPending('events', event.id);
  const hasOtherTag = isPending || severity !== null || isOption;
  return (
    <>
      {isPending && <PendingTag />}
      {isOption && <Tag label={formatOption(optionRank)} tone="primary" />}
      {severity !== null && (
        <Tag label="Conflict" icon={CONFLICT_ICONS[severity]} tone={severity} />
      )}
      {(event.status !== 'confirmed' || !hasOtherTag) && <EventStatusTag status={event.status} />}
    </>
  );
}
