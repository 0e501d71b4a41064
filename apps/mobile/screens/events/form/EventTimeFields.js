import { moveStart, rebaseSlots, setAllDay, setTimeZone } from '@callboard/core/events';
import { getZoneCity, isAbroad } from '@callboard/core/zones';
import { spacing, ToggleChip } from '@callboard/ui';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BoundaryField } from '../../../components/BoundaryField';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { setFormValues } from '../../../lib/setFormValues';
import { TimeZoneSheet } from './TimeZoneSheet';

function FormBoundaryField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref } = field;
  return <BoundaryField ref={ref} name={name} error={fieldState.error?.message} {...fieldProps} />;
}

export function EventTimeFields({ form }) {
  const { control } = form;
  const { formatInterval } = useTimeFormat();
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
  const [timesBeforeAllDay, setTimesBeforeAllDay] = useState(null);
  const [start, end, allDay, timeZone] = useWatch({
    control,
    name: ['start', 'end', 'allDay', 'timeZone'],
  });
  const times = { start, end, allDay, timeZone };

  function toggleAllDay() {
    const canRestoreHours =
      timesBeforeAllDay && isEqual(setAllDay(timesBeforeAllDay, true), { start, end, allDay });
    const nextTimes = canRestoreHours ? timesBeforeAllDay : setAllDay(times, !allDay);
    setTimesBeforeAllDay(allDay ? null : times);
    setFormValues(form, { ...nextTimes, participants: rebaseSlots(form.getValues(), nextTimes) });
  }

  function selectTimeZone(nextTimeZone) {
    setFormValues(form, setTimeZone(times, nextTimeZone));
    setIsZoneSheetOpen(false);
  }

  return (
    <>
      <FormBoundaryField
        control={control}
        name="start"
        label="Start"
        times={times}
        onChange={(nextStart) => setFormValues(form, moveStart(times, nextStart))}
      />
      <FormBoundaryField
        control={control}
        name="end"
        label="End"
        times={times}
        hint={isAbroad(times) && start < end ? `Your time: ${formatInterval(times)}` : undefined}
        onChange={(nextEnd) => setFormValues(form, { end: nextEnd })}
      />
      <View style={styles.chips}>
        <ToggleChip
          label="All day"
          icon={allDay ? 'check' : 'weather-sunny'}
          selected={allDay}
          onPress={toggleAllDay}
        />
        {!allDay && (
          <ToggleChip
            icon="earth"
            label={timeZone ? `${getZoneCity(timeZone)} time` : 'Time zone'}
            selected={timeZone ? true : undefined}
            onPress={() => setIsZoneSheetOpen(true)}
            onClear={timeZone ? () => selectTimeZone(null) : undefined}
          />
        )}
      </View>
      {isZoneSheetOpen && (
        <TimeZoneSheet
          time={start}
          onSelect={selectTimeZone}
          onDismiss={() => setIsZoneSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
