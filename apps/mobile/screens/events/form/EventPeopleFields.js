import { hasValidTimes, sortParticipantIds } from '@callboard/core/events';
import { isOnEvent } from '@callboard/core/records';
import { getAvailability, getParticipantInterval } from '@callboard/core/schedule';
import { AppButton } from '@callboard/ui';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AvailabilityTag } from '../../../components/AvailabilityTag';
import { ParticipantFields } from '../../../components/participants/ParticipantFields';
import { useIsPersonDeleted } from '../../../components/participants/useIsPersonDeleted';
import { useScheduleQuery } from '../../../context/schedule';
import { useScheduleCoverage } from '../../../hooks/useScheduleCoverage';
import { setFormValues } from '../../../lib/setFormValues';
import { ConflictList } from '../ConflictList';
import { SlotSeriesDialog } from './SlotSeriesDialog';

/** Returns the unsaved event in the shape that the schedule reads, or null while its times are invalid. */
function useDraftEvent(control, { id, createdAt }) {
  const [start, end, allDay, timeZone, status, participants] = useWatch({
    control,
    name: ['start', 'end', 'allDay', 'timeZone', 'status', 'participants'],
  });
  return useMemo(() => {
    const draft = { id, createdAt, start, end, allDay, timeZone, status, participants };
    return hasValidTimes(draft) ? draft : null;
  }, [id, createdAt, start, end, allDay, timeZone, status, participants]);
}

function PersonAvailability({ personId, event, isScheduleComplete }) {
  const availability = useScheduleQuery(
    (index) => getAvailability(index, personId, getParticipantInterval(event, personId), event.id),
    [personId, event],
  );
  return <AvailabilityTag availability={availability} isScheduleComplete={isScheduleComplete} />;
}

/** `initialEvent` holds the event's id and the values that the form opened with. */
export function EventPeopleFields({ form, initialEvent, talentBooking }) {
  const draft = useDraftEvent(form.control, initialEvent);
  const isScheduleComplete = useScheduleCoverage(draft ?? initialEvent) === 'ready';
  const isPersonDeleted = useIsPersonDeleted();
  const [isSlotDialogOpen, setIsSlotDialogOpen] = useState(false);

  const talentIds = (draft ? sortParticipantIds(draft) : []).filter(
    (id) =>
      draft.participants[id].role === 'talent' && isOnEvent(draft, id) && !isPersonDeleted(id),
  );

  const renderAvailability = (personId) =>
    draft && (
      <PersonAvailability
        personId={personId}
        event={draft}
        isScheduleComplete={isScheduleComplete}
      />
    );

  function applySlots(values) {
    setFormValues(form, values);
    setIsSlotDialogOpen(false);
  }

  return (
    <>
      {draft && <ConflictList event={draft} />}
      <ParticipantFields
        control={form.control}
        event={draft}
        talentBooking={talentBooking}
        renderStatus={renderAvailability}
        talentFooter={
          talentIds.length > 1 && (
            <AppButton
              compact
              variant="text"
              icon="timer-outline"
              label="Deal out call times"
              onPress={() => setIsSlotDialogOpen(true)}
            />
          )
        }
      />
      {isSlotDialogOpen && (
        <SlotSeriesDialog
          event={draft}
          personIds={talentIds}
          onAssign={applySlots}
          onDismiss={() => setIsSlotDialogOpen(false)}
        />
      )}
    </>
  );
}
