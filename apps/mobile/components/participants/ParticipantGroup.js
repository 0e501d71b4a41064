import { addParticipants, removeParticipants } from '@callboard/core/events';
import { isOnEvent } from '@callboard/core/records';
import { SectionHeading } from '@callboard/ui';
import { useState } from 'react';
import { useCan, useStore } from '../../context/agency';
import { PersonPicker } from '../PersonPicker';
import { BookingTag } from './BookingTag';
import { ParticipantDialog } from './ParticipantDialog';
import { ParticipantList } from './ParticipantList';
import { ParticipantRow } from './ParticipantRow';

/** Edits the entries of `participants` that `personIds` names; all others are left as they are. */
export function ParticipantGroup({
  group,
  personIds,
  participants,
  event,
  talentBooking,
  renderStatus,
  footer,
  onChange,
}) {
  const store = useStore();
  const canViewPeople = useCan()('view', 'people');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedId, setEditedId] = useState(null);

  const getPerson = (personId) => store.getRecord('people', personId);
  // The picker cannot list a hidden person, so it must not be able to remove one.
  const selectedIds = personIds.filter((id) => isOnEvent({ participants }, id) && getPerson(id));

  function applySelection(pickedIds) {
    const removedIds = selectedIds.filter((personId) => !pickedIds.includes(personId));
    const pickedPeople = pickedIds.map(getPerson).filter(Boolean);
    onChange(
      addParticipants(removeParticipants(participants, removedIds), pickedPeople, talentBooking),
    );
    setIsPickerOpen(false);
  }

  function finishEditing(nextParticipants) {
    onChange(nextParticipants);
    setEditedId(null);
  }

  const renderRow = (personId) => (
    <ParticipantRow
      key={personId}
      personId={personId}
      entry={participants[personId]}
      event={event}
      showRole={group.kinds.length > 1}
      tags={event && <BookingTag event={event} personId={personId} />}
      onPress={() => setEditedId(personId)}
    />
  );

  const actionName = `Add ${group.title.toLowerCase()}`;
  return (
    <>
      <SectionHeading
        title={group.title}
        actionLabel={canViewPeople ? 'Add' : undefined}
        actionName={actionName}
        onAction={() => setIsPickerOpen(true)}
      />
      {personIds.length > 0 && (
        <ParticipantList personIds={personIds} renderRow={renderRow} footer={footer} />
      )}
      <PersonPicker
        multiple
        allowCreate
        visible={isPickerOpen}
        title={actionName}
        kinds={group.kinds}
        selectedIds={selectedIds}
        renderStatus={renderStatus}
        onDone={applySelection}
        onDismiss={() => setIsPickerOpen(false)}
      />
      {participants[editedId] && (
        <ParticipantDialog
          personId={editedId}
          entry={participants[editedId]}
          event={event}
          onChange={(entry) => finishEditing({ ...participants, [editedId]: entry })}
          onRemove={() => finishEditing(removeParticipants(participants, [editedId]))}
          onDismiss={() => setEditedId(null)}
        />
      )}
    </>
  );
}
