import { AppText, IconAction, spacing, Touchable, TOUCH_TARGET } from '@callboard/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useNow';
import { JumpToDateDialog } from './JumpToDateDialog';
import { TitleButton } from './TitleButton';

function TodayButton({ onSelect }) {
  const today = useToday();
  return (
    <Touchable onPress={() => onSelect(today)} style={styles.todayButton}>
      <AppText variant="label" color="primary">
        Today
      </AppText>
    </Touchable>
  );
}

/** `pageName` completes the labels "Previous ..." and "Next ...". `formatTitle` receives the page. */
export function DateToolbar({ formatTitle, pageName, dayNavigation, children }) {
  const [pickerDay, setPickerDay] = useState(null);
  const { getDay, showDay, showPrevious, showNext } = dayNavigation;

  function selectDay(selectedDay) {
    setPickerDay(null);
    showDay(selectedDay);
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.pager}>
        <IconAction icon="chevron-left" label={`Previous ${pageName}`} onPress={showPrevious} />
        <TitleButton formatTitle={formatTitle} onPress={() => setPickerDay(getDay())} />
        <IconAction icon="chevron-right" label={`Next ${pageName}`} onPress={showNext} />
      </View>
      {children}
      <TodayButton onSelect={showDay} />
      {pickerDay && (
        <JumpToDateDialog
          day={pickerDay}
          onSelect={selectDay}
          onDismiss={() => setPickerDay(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    // The gutter of a wrapped line. The pager's arrow has its own padding.
    paddingLeft: spacing.md,
  },
  // The width is independent of the title, so that "Next" stays under the thumb between pages.
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 170,
    maxWidth: 240,
    marginLeft: -spacing.sm,
  },
  todayButton: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
});
