import { isAwaitingReply } from '@callboard/core/replies';
import { getParticipantInterval } from '@callboard/core/schedule';
import { joinDetails } from '@callboard/core/text';
import { ItemRow, Panel, SectionHeading, spacing, Tag } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ReplyButtons } from '../../components/replies/ReplyButtons';
import { REPLY_TAGS } from '../../components/replies/ReplyTag';
import { useReplyStatus } from '../../components/replies/useReplyStatus';
import { useRecords } from '../../context/agency';
import { useTimeFormat } from '../../lib/useTimeFormat';

const INITIAL_REQUEST_COUNT = 2;
const PAGE_SIZE = 10;

function ReplyRequest({ booking: { event, personId, state } }) {
  const navigation = useNavigation();
  const { formatInterval } = useTimeFormat();
  const status = useReplyStatus(event, personId);
  const details = [
    state === 'option' && 'Option',
    formatInterval(getParticipantInterval(event, personId)),
    event.location,
  ];
  return (
    <Panel style={styles.request}>
      <ItemRow
        flush
        title={event.title}
        subtitle={joinDetails(details)}
        right={status !== 'none' && <Tag {...REPLY_TAGS[status]} />}
        chevron={false}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      />
      <ReplyButtons event={event} status={status} />
    </Panel>
  );
}

/** Lists those of the user's upcoming `bookings` that wait for an answer, soonest first. */
export function ReplyRequests({ personId, bookings, now }) {
  const replies = useRecords('replies');
  const [limit, setLimit] = useState(INITIAL_REQUEST_COUNT);
  const requests = useMemo(() => {
    const ownReplies = replies.filter((reply) => reply.personId === personId);
    const repliesByEvent = new Map(ownReplies.map((reply) => [reply.eventId, reply]));
    return bookings.filter(({ event }) =>
      isAwaitingReply(event, personId, repliesByEvent.get(event.id), now),
    );
  }, [bookings, replies, personId, now]);
  if (requests.length === 0) return null;

  return (
    <>
      <SectionHeading
        title="Needs your reply"
        actionLabel={`${requests.length - limit} more`}
        onAction={requests.length > limit ? () => setLimit(limit + PAGE_SIZE) : undefined}
      />
      {requests.slice(0, limit).map((booking) => (
        <ReplyRequest key={booking.id} booking={booking} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  request: { gap: spacing.xs, paddingTop: spacing.xs },
});
