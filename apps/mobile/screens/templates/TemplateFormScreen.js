import { RecordUnavailable } from '../../components/RecordUnavailable';
import { useRecordSnapshot } from '../../hooks/useRecordSnapshot';
import { TemplateForm } from './TemplateForm';

export function TemplateFormScreen({ route }) {
  const { templateId, fromEventId } = route.params ?? {};
  const template = useRecordSnapshot('templates', templateId);
  const event = useRecordSnapshot('events', fromEventId);

  if (templateId && !template.snapshot)
    return <RecordUnavailable title="Template" collection="templates" {...template} />;
  if (fromEventId && !event.snapshot)
    return <RecordUnavailable title="Event" collection="events" {...event} />;
  return <TemplateForm template={template.snapshot} event={event.snapshot} />;
}
