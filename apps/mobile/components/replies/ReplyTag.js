import { isOnEvent } from '@callboard/core/records';
import { isAnswered, isReplyRequested } from '@callboard/core/replies';
import { Tag } from '@callboard/ui';
import { useRecord } from '../../context/agency';
import { useNow } from '../../hooks/useNow';
import { useReplyStatus } from './useReplyStatus';

export const REPLY_TAGS = {
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'error' },
  none: { label: 'No reply', tone: 'neutral' },
  time_changed: { label: 'Time changed', tone: 'warning' },
  location_changed: { label: 'Place changed', tone: 'warning' },
};

/** A participant's answer, for bookers. People without an account cannot reply and have no tag. */
export function ReplyTag({ event, personId }) {
  const status = useReplyStatus(event, personId);
  const hasAccount = useRecord('people', personId)?.accountState === 'active';
  const now = useNow();
  if (event.shared || !isOnEvent(event, personId)) return null;
  if (isAnswered(status)) return <Tag {...REPLY_TAGS[status]} />;
  return hasAccount && isReplyRequested(event, personId, now) ? <Tag {...REPLY_TAGS.none} /> : null;
}
