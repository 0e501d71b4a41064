import { isAwaitingReply } from '@callboard/core/replies';
import { getParticipantInterval } from '@callboard/core/schedule';
import { joinDetails } from '@callboard/core/text';
import { ItemRow, Panel, SectionHeading, spacing, Tag } from '@callboard/ui';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ReplyButtons } from '../../components/replies/ReplyButtons';
import { REPLY_TAGS } from '../../components/replies/ReplyTag';
import { useReplyStatus } from '../../components/replies/useReplyStatus';
import { useRecords } from '../../context/agency';
import { useTimeFormat } from '../../hooks/useTimeFormat';

const INITIAL_REQUEST_COUNT = 2;
const PAGE_SIZE = 10;

function ReplyRequest({ booking: { event, personId, state }, onAnswer }) {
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
      <ReplyButtons event={event} status={status} onAnswer={onAnswer} />
    </Panel>
  );
}

/** Lists those of the user's upcoming `bookings` that wait for an answer, soonest first. */
export function ReplyRequests({ personId, bookings, now }) {
  const replies = useRecords('replies');
  const [limit, setLimit] = useState(INITIAL_REQUEST_COUNT);
  // An answered card stays until the screen is left, or a double tap would answer the next one too.
  const [answeredIds, setAnsweredIds] = useState(() => new Set());
  useFocusEffect(useCallback(() => () => setAnsweredIds(new Set()), []));
  const requests = useMemo(() => {
    const ownReplies = replies.filter((reply) => reply.personId === personId);
    const repliesByEvent = new Map(ownReplies.map((reply) => [reply.eventId, reply]));
    return bookings.filter(
      ({ event }) =>
        answeredIds.has(event.id) ||
        isAwaitingReply(event, personId, repliesByEvent.get(event.id), now),
    );
  }, [bookings, replies, personId, now, answeredIds]);
  if (requests.length === 0) return null;

  const shownCount = limit + answeredIds.size;
  return (
    <>
      <SectionHeading
        title="Needs your reply"
        actionLabel={`${requests.length - shownCount} more`}
        onAction={requests.length > shownCount ? () => setLimit(limit + PAGE_SIZE) : undefined}
      />
      {requests.slice(0, shownCount).map((booking) => (
        <ReplyRequest
          key={booking.id}
          booking={booking}
          onAnswer={() => setAnsweredIds((ids) => new Set(ids).add(booking.event.id))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  request: { gap: spacing.xs, paddingTop: spacing.xs },
});
