import { addMonths, formatMonth, getMonthStart } from '@callboard/core/time';
import { AppDialog, AppText, IconAction, spacing, TOUCH_TARGET } from '@callboard/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MonthGrid, WeekdayRow } from './MonthGrid';
import { PickerDay } from './PickerDay';

export function JumpToDateDialog({ day, onSelect, onDismiss }) {
  const [month, setMonth] = useState(getMonthStart(day));
  const shiftMonth = (monthCount) => setMonth(addMonths(month, monthCount));
  return (
    <AppDialog
      visible
      title="Jump to date"
      onDismiss={onDismiss}
      actions={[{ label: 'Cancel', variant: 'text', onPress: onDismiss }]}
    >
      <View style={styles.picker}>
        <View style={styles.header}>
          <IconAction
            icon="chevron-double-left"
            label="Previous year"
            onPress={() => shiftMonth(-12)}
          />
          <IconAction icon="chevron-left" label="Previous month" onPress={() => shiftMonth(-1)} />
          <AppText accessibilityLiveRegion="polite" variant="bodyStrong" style={styles.month}>
            {formatMonth(month)}
          </AppText>
          <IconAction icon="chevron-right" label="Next month" onPress={() => shiftMonth(1)} />
          <IconAction
            icon="chevron-double-right"
            label="Next year"
            onPress={() => shiftMonth(12)}
          />
        </View>
        <WeekdayRow />
        <View style={styles.grid}>
          <MonthGrid
            month={month}
            markedDates={{ [day]: { selected: true } }}
            dayComponent={PickerDay}
            onDayPress={({ dateString }) => onSelect(dateString)}
          />
        </View>
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need the dialog's side padding.
  picker: { marginHorizontal: -spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  // Room for six weeks keeps the buttons in place from month to month.
  grid: { minHeight: 6 * TOUCH_TARGET },
  month: { flex: 1, textAlign: 'center' },
});
