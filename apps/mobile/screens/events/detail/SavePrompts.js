import { groupRivalOptions } from '@callboard/core/events';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { NotifyDialog } from '../../../components/notices/NotifyDialog';
import { useCan, useRecord } from '../../../context/agency';
import { useScheduleQuery } from '../../../context/schedule';
import { ReleaseRivalsDialog } from './ReleaseRivalsDialog';

/**
 * Shows the prompts that the route's `params` request, one at a time: release the rival options,
 * notify this event's participants, then notify those of each event that released someone.
 */
export function SavePrompts({ event, hasParticipants, params }) {
  const navigation = useNavigation();
  const can = useCan();
  const [[rivalNotice, ...laterNotices], setRivalNotices] = useState([]);
  const rivalEvent = useRecord('events', rivalNotice?.eventId);
  const { notify, removedPersonIds, confirmedPersonIds } = params;
  const rivals = useScheduleQuery(
    (index) => groupRivalOptions(index, event, confirmedPersonIds ?? []),
    [event, confirmedPersonIds],
  ).filter((rival) => can('edit', 'events', rival.event));

  const closeRivalPrompt = () => navigation.setParams({ confirmedPersonIds: undefined });

  function queueRivalNotices(notices) {
    setRivalNotices(notices);
    closeRivalPrompt();
  }

  if (rivals.length > 0) {
    return (
      <ReleaseRivalsDialog
        rivals={rivals}
        onRelease={queueRivalNotices}
        onDismiss={closeRivalPrompt}
      />
    );
  }
  if (notify && (hasParticipants || removedPersonIds)) {
    return (
      <NotifyDialog
        key={event.id}
        event={event}
        removedPersonIds={removedPersonIds}
        onDismiss={() => navigation.replaceParams({ eventId: event.id })}
      />
    );
  }
  if (!rivalEvent) return null;
  return (
    <NotifyDialog
      key={rivalEvent.id}
      event={rivalEvent}
      removedPersonIds={rivalNotice.removedPersonIds}
      onDismiss={() => setRivalNotices(laterNotices)}
    />
  );
}
