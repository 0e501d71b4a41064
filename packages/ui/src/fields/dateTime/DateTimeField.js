import { useState } from 'react';
import { IconAction } from '../../controls/IconAction';
import { FieldButton } from '../FieldButton';
import { FieldFrame } from '../FieldFrame';
import { readClockSettings } from './clockSettings';
import { formatFieldValue, isEmptyValue, toFieldValue, toMoment } from './dateTimeValue';
import { SystemPicker } from './SystemPicker';

/** dateTimeValue.js describes `value`, `mode` and `utc`. */
export function DateTimeField({
  label,
  mode = 'datetime',
  utc = false,
  value,
  onChange,
  clearable = false,
  disabled,
  ref,
  ...frameProps
}) {
  const [{ uses24HourClock: is24Hour, firstWeekday }] = useState(readClockSettings);
  const [isOpen, setIsOpen] = useState(false);
  const hasValue = !isEmptyValue(value);

  function confirmDate(date) {
    setIsOpen(false);
    onChange(toFieldValue(date, { mode, utc }));
  }

  return (
    <FieldFrame label={label} isFocused={isOpen} disabled={disabled} {...frameProps}>
      <FieldButton
        ref={ref}
        label={label}
        valueText={hasValue ? formatFieldValue(value, { mode, utc, is24Hour }) : null}
        placeholder="Choose"
        icon={mode === 'time' ? 'clock-outline' : 'calendar'}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {clearable && hasValue && !disabled && (
        <IconAction
          icon="close"
          size={18}
          label={`Clear ${label}`}
          onPress={() => onChange(null)}
        />
      )}
      {isOpen && (
        <SystemPicker
          label={label}
          mode={mode}
          initialDate={toMoment(value, { utc }).toDate()}
          timeZoneName={utc ? 'UTC' : undefined}
          is24Hour={is24Hour}
          firstDayOfWeek={firstWeekday}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
