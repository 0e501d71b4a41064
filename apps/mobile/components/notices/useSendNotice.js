import { useRef } from 'react';
import { useActions } from '../../context/agency';
import { useServices } from '../../context/services';
import { createId } from '../../lib/createId';

/** Returns a function that sends a notice after the event's queued edits and resolves with its recipients. */
export function useSendNotice(eventId) {
  const { api } = useServices();
  const { waitUntilSynced } = useActions();
  const lastAttemptRef = useRef(null);

  return async function sendNotice(notice) {
    // A retry reuses the id, so the server does not send it twice.
    if (lastAttemptRef.current?.message !== notice.message) {
      lastAttemptRef.current = { message: notice.message, noticeId: createId() };
    }
    await waitUntilSynced('events', eventId);
    const { recipients } = await api.notices.notifyParticipants({
      ...notice,
      eventId,
      noticeId: lastAttemptRef.current.noticeId,
    });
    return recipients;
  };
}
