import moment from 'moment';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconAction } from '../../controls/IconAction';
import { AppText } from '../../display/AppText';
import { spacing, TOUCH_TARGET, typography } from '../../theme/scales';
import { useAppTheme } from '../../theme/themeContext';
import { FieldFrame, fieldStyles } from '../FieldFrame';
import { readClockSettings } from './clockSettings';
import { formatFieldValue, isEmptyValue, toFieldValue, toMoment } from './dateTimeValue';

// `max` limits the year to four digits.
const INPUTS = {
  date: { type: 'date', format: moment.HTML5_FMT.DATE, max: '9999-12-31' },
  time: { type: 'time', format: moment.HTML5_FMT.TIME },
  datetime: {
    type: 'datetime-local',
    format: moment.HTML5_FMT.DATETIME_LOCAL,
    max: '9999-12-31T23:59',
  },
};

/** Returns null while `text` is incomplete. The browser reports a half-typed year as 0002, 0020... */
function parseInputText(text, currentValue, { mode, utc }) {
  if (!text) return null;
  const currentDay = toMoment(currentValue, { utc }).format(moment.HTML5_FMT.DATE);
  const time = toMoment(mode === 'time' ? `${currentDay}T${text}` : text, { utc });
  return time.year() >= 1000 ? toFieldValue(time, { mode, utc }) : null;
}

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
  const { dark, colors } = useAppTheme();
  const [{ uses24HourClock: is24Hour }] = useState(readClockSettings);
  const [isFocused, setIsFocused] = useState(false);
  const [incompleteText, setIncompleteText] = useState(null);
  const { type, format, max } = INPUTS[mode];
  const hasValue = !isEmptyValue(value);
  const isClearable = clearable && hasValue && !disabled;
  const restingText = hasValue ? formatFieldValue(value, { mode, utc, is24Hour }) : 'Choose';

  function handleChange({ target }) {
    const nextValue = parseInputText(target.value, value, { mode, utc });
    setIncompleteText(nextValue === null ? target.value : null);
    if (nextValue !== null || clearable) onChange(nextValue);
  }

  function handleBlur() {
    setIsFocused(false);
    setIncompleteText(null);
  }

  return (
    <FieldFrame label={label} isFocused={isFocused} disabled={disabled} {...frameProps}>
      {/* The browser's own 01/08/2027 is ambiguous, so it shows only while editing. */}
      {!isFocused && (
        <AppText
          aria-hidden
          variant="input"
          color={hasValue && !disabled ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={[styles.restingText, isClearable && styles.besideClear]}
        >
          {restingText}
        </AppText>
      )}
      <input
        ref={ref}
        type={type}
        max={max}
        aria-label={label}
        aria-invalid={Boolean(frameProps.error)}
        disabled={disabled}
        value={incompleteText ?? (hasValue ? toMoment(value, { utc }).format(format) : '')}
        onChange={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={{
          ...typography.input,
          flex: 1,
          width: 0,
          minHeight: fieldStyles.control.minHeight,
          boxSizing: 'border-box',
          padding: spacing.md,
          border: 0,
          outline: 0,
          background: 'none',
          color: isFocused ? colors.text : 'transparent',
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
      {isClearable && (
        <IconAction
          icon="close"
          size={18}
          label={`Clear ${label}`}
          onPress={() => onChange(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  restingText: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.xxl,
    pointerEvents: 'none',
  },
  besideClear: { right: spacing.xxl + TOUCH_TARGET },
});
