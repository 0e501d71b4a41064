import { AppText, Icon, IconAction, spacing, Touchable, TOUCH_TARGET } from '@callboard/ui';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../lib/useNow';
import { JumpToDateDialog } from './JumpToDateDialog';

const StepButton = memo(IconAction);

const TodayButton = memo(function TodayButton({ onSelect }) {
  const today = useToday();
  return (
    <Touchable onPress={() => onSelect(today)} style={styles.todayButton}>
      <AppText variant="label" color="primary">
        Today
      </AppText>
    </Touchable>
  );
});

/** `pageName` completes the labels "Previous ..." and "Next ...". */
export function DateToolbar({ title, pageName, day, dayNavigation, children }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { showDay, showPrevious, showNext } = dayNavigation;

  function selectDay(selectedDay) {
    setIsPickerVisible(false);
    showDay(selectedDay);
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.pager}>
        <StepButton icon="chevron-left" label={`Previous ${pageName}`} onPress={showPrevious} />
        <Touchable
          aria-label={`${title}, jump to date`}
          onPress={() => setIsPickerVisible(true)}
          style={styles.titleButton}
        >
          <AppText aria-live="polite" variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <Icon name="menu-down" size={18} color="textSecondary" />
        </Touchable>
        <StepButton icon="chevron-right" label={`Next ${pageName}`} onPress={showNext} />
      </View>
      {children}
      <TodayButton onSelect={showDay} />
      {isPickerVisible && (
        <JumpToDateDialog
          day={day}
          onSelect={selectDay}
          onDismiss={() => setIsPickerVisible(false)}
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
  },
  // The width is independent of the title, so that "Next" stays under the thumb between pages.
  pager: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 170, maxWidth: 240 },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  todayButton: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md },
});
