import { formatWeekday, getDayOfMonth, listDaysOfWeek } from '@callboard/core/time';
import { createThemedStyles, radii, spacing, typography } from '@callboard/ui';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { useToday } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { NO_PAINT_LAYER } from '../dated/paintLayer';

export const WEEK_ROW_LAYOUT = {
  flexDirection: 'row',
  gap: spacing.xs,
  paddingHorizontal: spacing.md,
  paddingBottom: spacing.sm,
};

const LINE_HEIGHT = 20;

/** Scales its own text, because Android does not apply `maxFontSizeMultiplier` to a line height. */
const WeekDay = memo(function WeekDay({ dayKey, isSelected, isToday, scale }) {
  const styles = useStyles();
  const numberSize = {
    fontSize: typography.heading.fontSize * scale,
    lineHeight: LINE_HEIGHT * scale,
  };
  const weekdaySize = { fontSize: typography.small.fontSize * scale };
  const isScaled = scale > 1;
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selectedDay,
        isScaled && numberSize,
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.weekday, isScaled && weekdaySize]}
      >{`${formatWeekday(dayKey)}\n`}</Text>
      {getDayOfMonth(dayKey)}
    </Text>
  );
});

/** Draws the week of `dayKey`. WeekStripTargets takes the taps and labels the days. */
export const WeekStrip = memo(function WeekStrip({ dayKey, metrics }) {
  const styles = useStyles();
  const today = useToday();
  const { firstWeekday } = useTimeFormat();
  return (
    <View aria-hidden style={[{ height: metrics.weekStripHeight }, styles.row]}>
      {listDaysOfWeek(dayKey, firstWeekday).map((weekDay, position) => (
        <WeekDay
          key={position}
          dayKey={weekDay}
          isSelected={weekDay === dayKey}
          isToday={weekDay === today}
          scale={metrics.weekStripScale}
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
    lineHeight: LINE_HEIGHT,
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
