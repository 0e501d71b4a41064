import {
  createTemplateFormSchema,
  createTemplateFromEvent,
  toTemplateFormValues,
} from '@callboard/core/templates';
import { FormTextField, Panel, useSnackbar } from '@callboard/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { CustomFieldInputs } from '../../components/customFields/CustomFieldInputs';
import { useFieldDefs } from '../../components/customFields/useFieldDefs';
import { EventNotesFields } from '../../components/EventNotesFields';
import { EventTypeField } from '../../components/eventTypes/EventTypeField';
import { useEventTypes } from '../../components/eventTypes/useEventTypes';
import { FieldRow } from '../../components/FieldRow';
import { FormScreen } from '../../components/FormScreen';
import { ParticipantFields } from '../../components/participants/ParticipantFields';
import { useIsPersonDeleted } from '../../components/participants/useIsPersonDeleted';
import { useActions, useCan } from '../../context/agency';

/** Edits `template`, or creates one: blank, or filled from `event`. */
export function TemplateForm({ template, event }) {
  const navigation = useNavigation();
  const can = useCan();
  const showSnackbar = useSnackbar();
  const { createRecord, updateRecord } = useActions();
  const [defaultType] = useEventTypes();
  const context = { fieldDefs: useFieldDefs('event'), isPersonDeleted: useIsPersonDeleted() };

  const [initialValues] = useState(() => {
    if (event) return toTemplateFormValues(createTemplateFromEvent(event, context));
    return toTemplateFormValues(template ?? { name: '', typeId: defaultType?.id ?? '' });
  });
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createTemplateFormSchema({ initialValues, ...context })),
  });
  const { control } = form;

  const saveTemplate = (values) =>
    template
      ? updateRecord('templates', template.id, template, values)
      : createRecord('templates', values);

  function closeForm() {
    showSnackbar('Template saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={template ? 'Edit template' : 'New template'}
      isAllowed={can(template ? 'edit' : 'create', 'templates', template)}
      onSave={saveTemplate}
      onSaved={closeForm}
    >
      <Panel>
        <FormTextField control={control} name="name" label="Template name" />
        <FormTextField
          control={control}
          name="title"
          label="Event title"
          placeholder="Same as the name"
        />
        <FieldRow>
          <EventTypeField control={control} />
          <FormTextField
            control={control}
            name="defaultDurationMin"
            label="Duration"
            hint="90 min or 1 h 30"
            keyboardType="numbers-and-punctuation"
            selectTextOnFocus
          />
        </FieldRow>
        <FormTextField
          control={control}
          name="location"
          label="Location"
          icon="map-marker-outline"
        />
      </Panel>
      <ParticipantFields control={control} />
      <CustomFieldInputs control={control} target="event" />
      <EventNotesFields control={control} />
    </FormScreen>
  );
}
