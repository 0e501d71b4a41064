import { sortParticipantIds } from '@callboard/core/events';
import { isOnEvent } from '@callboard/core/records';
import { AppButton, useSnackbar } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { CustomFieldValues } from '../../components/customFields/CustomFieldValues';
import { EventAttachments } from '../../components/media/EventAttachments';
import { NotesSection } from '../../components/NotesSection';
import { NoticeSection, StaleNoticeCallout } from '../../components/notices/NoticeSection';
import { useIsPersonDeleted } from '../../components/participants/useIsPersonDeleted';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import { ReplySection } from '../../components/replies/ReplySection';
import { Screen } from '../../components/Screen';
import { useCan, useLoadedRecord } from '../../context/agency';
import { useDocuments } from '../../hooks/useDocuments';
import { ConflictList } from './ConflictList';
import { EventActions } from './detail/EventActions';
import { EventPeople } from './detail/EventPeople';
import { EventSummary } from './detail/EventSummary';
import { SavePrompts } from './detail/SavePrompts';
import { useSaveEvent } from './useSaveEvent';

function EventDetail({ event, params }) {
  const navigation = useNavigation();
  const canEdit = useCan()('edit', 'events', event);
  const isPersonDeleted = useIsPersonDeleted();
  const showSnackbar = useSnackbar();
  const { updateEvent } = useSaveEvent();
  const { shareCallSheet, isPreparing } = useDocuments();
  const personIds = sortParticipantIds(event).filter((personId) => !isPersonDeleted(personId));
  const hasParticipants = personIds.some((personId) => isOnEvent(event, personId));

  function saveChanges(changes) {
    updateEvent(event.id, event, { ...event, ...changes }).then(
      (promptParams) => navigation.setParams(promptParams),
      (error) => showSnackbar(error.message),
    );
  }

  const footerButtons = (
    <>
      <AppButton
        variant="secondary"
        label="Call sheet"
        loading={isPreparing}
        onPress={() => shareCallSheet(event.id)}
      />
      {canEdit && (
        <AppButton
          label="Notify"
          icon="bell-outline"
          disabled={!hasParticipants}
          onPress={() => navigation.setParams({ notify: true })}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Event"
      actions={<EventActions event={event} onChange={saveChanges} />}
      footer={footerButtons}
    >
      <EventSummary event={event} />
      <ConflictList
        event={event}
        onOpenEvent={(eventId) => navigation.push('EventDetail', { eventId })}
      />
      {canEdit && <StaleNoticeCallout event={event} />}
      <ReplySection event={event} />
      <EventPeople
        event={event}
        personIds={personIds}
        onChange={canEdit ? saveChanges : undefined}
      />
      <CustomFieldValues target="event" values={event.custom} />
      <NotesSection title="Notes" text={event.notes} />
      <NotesSection title="Agency-only notes" text={event.agencyNotes} />
      <EventAttachments event={event} />
      {!event.shared && <NoticeSection event={event} />}
      {canEdit && <SavePrompts event={event} hasParticipants={hasParticipants} params={params} />}
    </Screen>
  );
}

export function EventDetailScreen({ route: { params } }) {
  const { record, status } = useLoadedRecord('events', params.eventId);
  if (!record || record.deleted) {
    return <RecordUnavailable title="Event" collection="events" record={record} status={status} />;
  }
  return <EventDetail key={record.id} event={record} params={params} />;
}
