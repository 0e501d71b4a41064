import { isOnEvent } from '../records/index.js';
import { getParticipantInterval } from '../schedule/index.js';
import { getLocalInterval } from '../time/index.js';

/** A reply stores the time and location that it answers. */
export function buildReplyValues(event, personId, answer) {
  const { start, end } = getParticipantInterval(event, personId);
  return {
    eventId: event.id,
    personId,
    parentOwnerId: event.createdBy,
    answer,
    start,
    end,
    location: event.location,
  };
}

/** Returns 'accepted' or 'declined', or why there is no answer: 'none', 'time_changed' or 'location_changed'. */
export function getReplyStatus(event, personId, reply) {
  if (!reply || reply.deleted) return 'none';
  const { start, end } = getParticipantInterval(event, personId);
  if (reply.start !== start || reply.end !== end) return 'time_changed';
  return reply.location === event.location ? reply.answer : 'location_changed';
}

export function isAnswered(replyStatus) {
  return replyStatus === 'accepted' || replyStatus === 'declined';
}

export function isReplyRequested(event, personId, now) {
  return (
    isOnEvent(event, personId) &&
    event.participants[personId].role === 'talent' &&
    ['draft', 'confirmed'].includes(event.status) &&
    getLocalInterval(getParticipantInterval(event, personId)).end > now
  );
}

export function isAwaitingReply(event, personId, reply, now) {
  return (
    isReplyRequested(event, personId, now) && !isAnswered(getReplyStatus(event, personId, reply))
  );
}
