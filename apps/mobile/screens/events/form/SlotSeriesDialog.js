import { assignSlots, createSlotSeriesSchema, toSlotInputs } from '@callboard/core/events';
import { formatCount } from '@callboard/core/text';
import { AppDialog, Callout } from '@callboard/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { SlotFields } from '../../../components/participants/SlotFields';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

const DEFAULT_SLOT = { durationMin: 15 };

/** Gives `personIds` consecutive call times. Mount it only while it is open. */
export function SlotSeriesDialog({ event, personIds, onAssign, onDismiss }) {
  const { formatInterval } = useTimeFormat();
  const slotSchema = createSlotSeriesSchema(event, personIds.length);
  const { control, handleSubmit } = useForm({
    defaultValues: { slot: toSlotInputs(event, DEFAULT_SLOT) },
    resolver: zodResolver(z.object({ slot: slotSchema })),
  });
  const previewSlot = slotSchema.safeParse(useWatch({ control, name: 'slot' })).data;
  const { end } = previewSlot ? assignSlots(event, personIds, previewSlot) : event;

  return (
    <AppDialog
      visible
      title="Deal out call times"
      message={`One slot each for ${formatCount(personIds.length, 'talent')}, back to back, in the order listed.`}
      onDismiss={onDismiss}
      actions={[
        { label: 'Cancel', onPress: onDismiss },
        {
          label: 'Deal out',
          onPress: handleSubmit(({ slot }) => onAssign(assignSlots(event, personIds, slot))),
        },
      ]}
    >
      <SlotFields
        control={control}
        event={event}
        startLabel="First call"
        durationLabel="Each slot"
      />
      {end > event.end && (
        <Callout>{`To fit them, the event becomes ${formatInterval({ ...event, end }, event.timeZone)}.`}</Callout>
      )}
    </AppDialog>
  );
}
