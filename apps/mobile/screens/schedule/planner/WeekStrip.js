import { formatWeekday, getDayOfMonth, listDaysOfWeek } from '@callboard/core/time';
import { createThemedStyles, radii, spacing, typography } from '@callboard/ui';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { useToday } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { MAX_GRID_FONT_SCALE } from '../dated/gridFontScale';
import { NO_PAINT_LAYER } from '../dated/paintLayer';

export const WEEK_ROW_LAYOUT = {
  flexDirection: 'row',
  gap: spacing.xs,
  paddingHorizontal: spacing.md,
  paddingBottom: spacing.sm,
};

const WeekDay = memo(function WeekDay({ dayKey, isSelected, isToday }) {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <Text style={styles.weekday}>{`${formatWeekday(dayKey)}\n`}</Text>
      {getDayOfMonth(dayKey)}
    </Text>
  );
});

/** Draws the week of `dayKey`. WeekStripTargets takes the taps and labels the days. */
export const WeekStrip = memo(function WeekStrip({ dayKey, height }) {
  const styles = useStyles();
  const today = useToday();
  const { firstWeekday } = useTimeFormat();
  return (
    <View aria-hidden style={[{ height }, styles.row]}>
      {listDaysOfWeek(dayKey, firstWeekday).map((weekDay, position) => (
        <WeekDay
          key={position}
          dayKey={weekDay}
          isSelected={weekDay === dayKey}
          isToday={weekDay === today}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { ...WEEK_ROW_LAYOUT },
  day: {
    ...NO_PAINT_LAYER,
    ...typography.heading,
    lineHeight: 20,
    flex: 1,
    paddingTop: 3,
    textAlign: 'center',
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  weekday: {
    ...NO_PAINT_LAYER,
    fontFamily: typography.small.fontFamily,
    fontSize: typography.small.fontSize,
  },
  today: { color: colors.primary, borderColor: colors.primary },
  selectedDay: {
    color: colors.onPrimary,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
