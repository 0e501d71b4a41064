import { RecordUnavailable } from '../../components/RecordUnavailable';
import { useRecordSnapshot } from '../../hooks/useRecordSnapshot';
import { EventForm } from './form/EventForm';

export function EventFormScreen({ route: { params = {} } }) {
  const eventId = params.eventId ?? params.duplicateOf;
  const event = useRecordSnapshot('events', eventId);
  const template = useRecordSnapshot('templates', params.templateId);

  if (eventId && !event.snapshot)
    return <RecordUnavailable title="Event" collection="events" {...event} />;
  if (params.templateId && !template.snapshot)
    return <RecordUnavailable title="Template" collection="templates" {...template} />;
  return <EventForm sourceEvent={event.snapshot} params={params} />;
}
