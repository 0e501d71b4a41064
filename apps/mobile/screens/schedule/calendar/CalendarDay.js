import { spacing } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { DayNumber } from '../dated/DayNumber';

/** The month grid's `dayComponent`. The cell of useMonthTheme lays out its children. */
export function CalendarDay({ date, state, marking }) {
  return (
    <>
      <DayNumber
        value={date.day}
        isToday={state === 'today'}
        isOutsideMonth={state === 'disabled'}
        style={styles.number}
      />
      {marking.markStyles.map((markStyle, position) => (
        <View key={position} style={markStyle} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // The full width makes the marks wrap below the number, without a container of their own.
  number: { width: '100%', alignItems: 'center', marginBottom: spacing.xxs },
});
