import { getReplyId } from '@callboard/core/records';
import { getReplyStatus } from '@callboard/core/replies';
import { useRecord } from '../../context/agency';

export function useReplyStatus(event, personId) {
  return getReplyStatus(event, personId, useRecord('replies', getReplyId(event.id, personId)));
}
