import { formatLongDay } from '@callboard/core/time';
import { Touchable, TOUCH_TARGET } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { DayNumber } from './DayNumber';

/** The `dayComponent` of the date picker. */
export function PickerDay({ date, state, marking, onPress }) {
  return (
    <Touchable
      aria-label={formatLongDay(date.dateString)}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <DayNumber
        value={date.day}
        isToday={state === 'today'}
        isSelected={marking?.selected}
        isOutsideMonth={state === 'disabled'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: '100%', height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
