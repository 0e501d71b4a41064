import {
  formatLongDay,
  formatWeekday,
  getDayOfMonth,
  getWeekStart,
  listDays,
} from '@callboard/core/time';
import { AppText, createThemedStyles, radii, spacing, Touchable } from '@callboard/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { MAX_GRID_FONT_SCALE } from '../dated/gridFontScale';
import { usePage } from '../dated/pageContext';

const WeekDay = memo(function WeekDay({ dayKey, isSelected, isToday, onSelect }) {
  const styles = useStyles();
  const unselectedColor = isToday ? 'primary' : 'text';
  const textProps = {
    color: isSelected ? 'onPrimary' : unselectedColor,
    maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
  };
  return (
    <Touchable
      role="radio"
      aria-label={formatLongDay(dayKey)}
      aria-checked={isSelected}
      onPress={() => onSelect(dayKey)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <AppText variant="small" {...textProps}>
        {formatWeekday(dayKey)}
      </AppText>
      <AppText variant="heading" {...textProps}>
        {getDayOfMonth(dayKey)}
      </AppText>
    </Touchable>
  );
});

function WeekDays({ onSelect }) {
  const day = usePage();
  const today = useToday();
  const { firstWeekday } = useTimeFormat();
  return listDays(getWeekStart(day, firstWeekday), 7).map((dayKey, position) => (
    <WeekDay
      key={position}
      dayKey={dayKey}
      isSelected={dayKey === day}
      isToday={dayKey === today}
      onSelect={onSelect}
    />
  ));
}

export function WeekStrip({ onSelect }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      <WeekDays onSelect={onSelect} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  today: { borderColor: colors.primary },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
