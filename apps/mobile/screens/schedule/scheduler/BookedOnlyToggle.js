import { AppText, Icon, spacing, Touchable, TOUCH_TARGET } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

/** Lies over the corner of SchedulerHeader. It is outside the pages, so it keeps its focus. */
export const BookedOnlyToggle = memo(function BookedOnlyToggle({ isChecked, width, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-label="Booked people only"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[{ width }, styles.toggle]}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={18}
        color={isChecked ? 'primary' : 'outline'}
      />
      <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.2}>
        Booked
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  toggle: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.sm,
  },
});
