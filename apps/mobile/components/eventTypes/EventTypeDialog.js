import { createEventTypeFormSchema, getLeastUsedColor } from '@callboard/core/events';
import { AppDialog, FormTextField } from '@callboard/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useActions } from '../../context/agency';
import { useTask } from '../../hooks/useTask';
import { ColorSwatches } from './ColorSwatches';
import { useEventTypes } from './useEventTypes';

/** Edits `eventType`, or creates a type without it. Mount it only while it is open. */
export function EventTypeDialog({ eventType, onCreate, onDismiss }) {
  const eventTypes = useEventTypes();
  const { createRecord, updateRecord } = useActions();
  const [initialValues] = useState(() => ({
    name: eventType?.name ?? '',
    color: eventType?.color ?? getLeastUsedColor(eventTypes),
  }));
  const { control, handleSubmit } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createEventTypeFormSchema(eventTypes, eventType?.id)),
  });

  const saveTask = useTask(async (values) => {
    if (eventType) {
      await updateRecord('eventTypes', eventType.id, initialValues, values);
    } else {
      const typeId = await createRecord('eventTypes', values);
      onCreate?.(typeId);
    }
    onDismiss();
  });
  const submitForm = handleSubmit(saveTask.run);

  return (
    <AppDialog
      visible
      title={eventType ? 'Edit event type' : 'New event type'}
      error={saveTask.error?.message}
      onDismiss={onDismiss}
      actions={[
        { label: 'Cancel', onPress: onDismiss },
        {
          label: eventType ? 'Save' : 'Add type',
          loading: saveTask.isRunning,
          onPress: submitForm,
        },
      ]}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!eventType}
        onSubmitEditing={submitForm}
      />
      <ColorSwatches control={control} name="color" />
    </AppDialog>
  );
}
