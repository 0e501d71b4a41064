import {
  assignOptionOrders,
  getConfirmedPersonIds,
  getRemovedPersonIds,
  getStalePersonIds,
  updateParticipants,
} from '@callboard/core/events';
import { REFUSAL_MESSAGES } from '@callboard/core/operations';
import { getNextOptionOrder } from '@callboard/core/schedule';
import { useSnackbar } from '@callboard/ui';
import { useActions, useStore } from '../../context/agency';
import { useScheduleIndex } from '../../context/schedule';

/** Both actions resolve with the EventDetail params that open the prompts which follow a save. */
export function useSaveEvent() {
  const store = useStore();
  const index = useScheduleIndex();
  const { createRecord, updateRecord } = useActions();
  const showSnackbar = useSnackbar();
  const getNextOrder = (personId) => getNextOptionOrder(index, personId);

  function getDetailParams(eventId, before, after) {
    const removedIds = getRemovedPersonIds(before, after);
    const confirmedIds = getConfirmedPersonIds(before, after);
    const recipientCount = index.getActiveParticipantIds(after).length + removedIds.length;
    return {
      eventId,
      ...(recipientCount > 0 && { notify: true }),
      ...(removedIds.length > 0 && { removedPersonIds: removedIds }),
      ...(confirmedIds.length > 0 && { confirmedPersonIds: confirmedIds }),
    };
  }

  async function createEvent(eventId, values) {
    const participants = assignOptionOrders({}, values.participants, getNextOrder);
    await createRecord('events', { ...values, participants }, eventId);
    return getDetailParams(eventId, { participants: {} }, values);
  }

  async function updateEvent(eventId, before, after) {
    // A change to an entry that a colleague has removed would get the whole save refused.
    const staleIds = getStalePersonIds(before, after, store.getRecord('events', eventId) ?? before);
    const participants = updateParticipants(
      assignOptionOrders(before.participants, after.participants, getNextOrder),
      staleIds,
      (_, staleIndex) => before.participants[staleIds[staleIndex]],
    );
    const values = { ...after, participants };
    await updateRecord('events', eventId, before, values);
    if (staleIds.length > 0) showSnackbar(REFUSAL_MESSAGES.participant_removed);
    return getDetailParams(eventId, before, values);
  }

  return { createEvent, updateEvent };
}
