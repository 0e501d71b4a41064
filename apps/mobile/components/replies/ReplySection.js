import { isAwaitingReply, isReplyRequested } from '@callboard/core/replies';
import { formatCount } from '@callboard/core/text';
import { Callout, ItemRow, Panel, Tag } from '@callboard/ui';
import { useState } from 'react';
import { useAccount, useCan, useEventChildren, useStore } from '../../context/agency';
import { useScheduleQuery } from '../../context/schedule';
import { useNow } from '../../hooks/useNow';
import { NotifyDialog } from '../notices/NotifyDialog';
import { ReplyButtons } from './ReplyButtons';
import { REPLY_TAGS } from './ReplyTag';
import { useReplyStatus } from './useReplyStatus';

function OwnReply({ event, personId }) {
  const status = useReplyStatus(event, personId);
  return (
    <Panel>
      <ItemRow flush title="Your reply" right={<Tag {...REPLY_TAGS[status]} />} />
      <ReplyButtons event={event} status={status} />
    </Panel>
  );
}

function ReplyReminder({ event, now }) {
  const store = useStore();
  const replies = useEventChildren('replies', event.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const userPersonIds = useScheduleQuery(
    (index) =>
      index
        .getActiveParticipantIds(event)
        .filter((personId) => store.getRecord('people', personId)?.accountState === 'active'),
    [event],
  );
  const repliesByPerson = new Map(replies.map((reply) => [reply.personId, reply]));
  const awaitedIds = userPersonIds.filter((personId) =>
    isAwaitingReply(event, personId, repliesByPerson.get(personId), now),
  );
  if (awaitedIds.length === 0) return null;
  return (
    <>
      <Callout
        icon="message-question-outline"
        actionLabel="Remind"
        onAction={() => setIsDialogOpen(true)}
      >
        {`${formatCount(awaitedIds.length, 'talent has', 'talents have')} not replied`}
      </Callout>
      {isDialogOpen && (
        <NotifyDialog
          event={event}
          onlyPersonIds={awaitedIds}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

/** The user's own answer if they are a talent on the event, and the reminder if they may notify. */
export function ReplySection({ event }) {
  const { personId } = useAccount();
  const canNotify = useCan()('edit', 'events', event);
  const now = useNow();
  return (
    <>
      {isReplyRequested(event, personId, now) && <OwnReply event={event} personId={personId} />}
      {canNotify && <ReplyReminder event={event} now={now} />}
    </>
  );
}
