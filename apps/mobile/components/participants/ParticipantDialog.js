import { createParticipantFormSchema, toParticipantFormValues } from '@callboard/core/events';
import { AppDialog, FormChoiceChips, FormSwitchRow, FormTextField } from '@callboard/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { usePersonName } from '../../hooks/usePersonName';
import { SlotFields } from './SlotFields';

const BOOKING_OPTIONS = [
  { value: 'confirmed', label: 'Confirmed' },
  { value: 'option', label: 'On option' },
  { value: 'released', label: 'Released' },
];

/** Edits one entry. Without an `event` it edits only the role label. Mount it only while it is open. */
export function ParticipantDialog({ personId, entry, event, onChange, onRemove, onDismiss }) {
  const name = usePersonName(personId, entry);
  const { control, handleSubmit } = useForm({
    defaultValues: toParticipantFormValues(entry, event),
    resolver: zodResolver(createParticipantFormSchema(entry, event)),
  });
  const hasSlot = useWatch({ control, name: 'hasSlot' });
  const submitForm = handleSubmit((editedEntry) => onChange(editedEntry));

  return (
    <AppDialog
      visible
      title={name}
      onDismiss={onDismiss}
      actions={[
        { label: 'Remove', onPress: onRemove },
        { label: 'Cancel', onPress: onDismiss },
        { label: 'Done', onPress: submitForm },
      ]}
    >
      <FormTextField
        control={control}
        name="label"
        label="Role label"
        hint={entry.role === 'talent' ? 'Such as Lead or Opening look' : 'Such as Photographer'}
        onSubmitEditing={submitForm}
      />
      {event && entry.role === 'talent' && (
        <FormChoiceChips
          control={control}
          name="booking"
          label="Booking"
          options={BOOKING_OPTIONS}
        />
      )}
      {event && <FormSwitchRow flush control={control} name="hasSlot" label="Own call time" />}
      {event && hasSlot && (
        <SlotFields control={control} event={event} startLabel="Call time" durationLabel="Length" />
      )}
    </AppDialog>
  );
}
