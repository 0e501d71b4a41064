import { createEventFormSchema } from '@callboard/core/events';
import { EVENT_STATUS_LABELS } from '@callboard/core/records';
import { FormSelectField, FormTextField, Panel } from '@callboard/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { CustomFieldInputs } from '../../../components/customFields/CustomFieldInputs';
import { useFieldDefs } from '../../../components/customFields/useFieldDefs';
import { EventNotesFields } from '../../../components/EventNotesFields';
import { EventTypeField } from '../../../components/eventTypes/EventTypeField';
import { FieldRow } from '../../../components/FieldRow';
import { FormScreen } from '../../../components/FormScreen';
import { useIsPersonDeleted } from '../../../components/participants/useIsPersonDeleted';
import { useCan } from '../../../context/agency';
import { createId } from '../../../lib/createId';
import { toOptions } from '../../../lib/toOptions';
import { useSaveEvent } from '../useSaveEvent';
import { EventPeopleFields } from './EventPeopleFields';
import { EventTimeFields } from './EventTimeFields';
import { TemplateButton } from './TemplateButton';
import { useInitialValues } from './useInitialValues';

const STATUS_OPTIONS = toOptions(EVENT_STATUS_LABELS);

/** `sourceEvent` is the record that `params.eventId` or `params.duplicateOf` names. */
export function EventForm({ sourceEvent, params }) {
  const navigation = useNavigation();
  const can = useCan();
  const { createEvent, updateEvent } = useSaveEvent();
  const context = { fieldDefs: useFieldDefs('event'), isPersonDeleted: useIsPersonDeleted() };
  const initialValues = useInitialValues({ sourceEvent, params, context });
  // A new event gets its id now, so that the draft does not conflict with its own saved record.
  const [eventId] = useState(() => params.eventId ?? createId());
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createEventFormSchema({ initialValues, ...context })),
  });
  const { control } = form;
  const isEditing = Boolean(params.eventId);
  const canPickTemplate = !sourceEvent && !params.templateId && can('view', 'templates');

  const modeProps = isEditing
    ? {
        title: 'Edit event',
        isAllowed: can('edit', 'events', sourceEvent),
        onSave: (values) => updateEvent(eventId, initialValues, values),
        onSaved: (detailParams) => navigation.popTo('EventDetail', detailParams),
      }
    : {
        title: 'New event',
        isAllowed: can('create', 'events'),
        onSave: (values) => createEvent(eventId, values),
        onSaved: (detailParams) => navigation.replace('EventDetail', detailParams),
      };

  return (
    <FormScreen form={form} {...modeProps}>
      {canPickTemplate && (
        <TemplateButton form={form} initialValues={initialValues} context={context} />
      )}
      <Panel>
        <FormTextField control={control} name="title" label="Title" />
        <FieldRow>
          <EventTypeField control={control} />
          <FormSelectField
            control={control}
            name="status"
            label="Status"
            options={STATUS_OPTIONS}
          />
        </FieldRow>
        <EventTimeFields form={form} />
        <FormTextField
          control={control}
          name="location"
          label="Location"
          icon="map-marker-outline"
        />
      </Panel>
      <EventPeopleFields
        form={form}
        initialEvent={isEditing ? sourceEvent : { ...initialValues, id: eventId }}
        talentBooking={params.booking}
      />
      <CustomFieldInputs control={control} target="event" />
      <EventNotesFields control={control} />
    </FormScreen>
  );
}
