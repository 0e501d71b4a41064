import { getSlotOffset, getSlotWallTime, isSingleDay } from '@callboard/core/events';
import { getZoneCity, isAbroad } from '@callboard/core/zones';
import { DateTimeField, FormTextField } from '@callboard/ui';
import { useController } from 'react-hook-form';

/** Edits the form's `slot`, which `toSlotInputs` initialises. */
export function SlotFields({ control, event, startLabel, durationLabel }) {
  const { field, fieldState } = useController({ control, name: 'slot.offsetMin' });
  const { ref, value: offsetMin, onChange } = field;
  return (
    <>
      <DateTimeField
        utc
        ref={ref}
        label={startLabel}
        mode={isSingleDay(event) ? 'time' : 'datetime'}
        value={getSlotWallTime(event, offsetMin)}
        hint={isAbroad(event) ? `${getZoneCity(event.timeZone)} time` : undefined}
        error={fieldState.error?.message}
        onChange={(wallTime) => onChange(getSlotOffset(event, wallTime))}
      />
      <FormTextField
        control={control}
        name="slot.durationMin"
        label={durationLabel}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
      />
    </>
  );
}
