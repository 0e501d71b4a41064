import { listWeekdayNames } from '@callboard/core/time';
import { AppText, spacing } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { MAX_GRID_FONT_SCALE } from './gridFontScale';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const NoHeader = () => null;

export const WeekdayRow = memo(function WeekdayRow() {
  const { firstWeekday } = useTimeFormat();
  return (
    <View aria-hidden style={styles.weekdays}>
      {listWeekdayNames(firstWeekday).map((name) => (
        <AppText
          key={name}
          variant="small"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.weekday}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
});

/** The days of one month, without a header. */
export function MonthGrid({ month, ...calendarProps }) {
  const { firstWeekday } = useTimeFormat();
  return (
    <Calendar
      // A mounted Calendar announces each month change, even on a page that is hidden.
      key={month}
      current={month}
      firstDay={firstWeekday}
      disableMonthChange
      customHeader={NoHeader}
      theme={CALENDAR_THEME}
      style={styles.calendar}
      {...calendarProps}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.md },
  weekday: { flex: 1, textAlign: 'center' },
});
