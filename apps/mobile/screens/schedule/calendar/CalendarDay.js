import { formatDaySummary } from '@callboard/core/schedule';
import { formatLongDay } from '@callboard/core/time';
import { createThemedStyles, spacing, Touchable } from '@callboard/ui';
import { DayNumber } from '../dated/DayNumber';
import { NO_PAINT_LAYER } from '../dated/paintLayer';
import { TypeMark } from './TypeMark';

const MAX_MARK_COUNT = 6;

/** The month grid's `dayComponent`. `marking` is the day's summary, with a `color` on each mark. */
export function CalendarDay({ date, state, marking, onPress }) {
  const styles = useStyles();
  const isToday = state === 'today';
  const dayName = `${isToday ? 'Today, ' : ''}${formatLongDay(date.dateString)}`;
  return (
    <Touchable
      aria-label={`${dayName}, ${formatDaySummary(marking)}`}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <DayNumber
        value={date.day}
        isToday={isToday}
        isOutsideMonth={state === 'disabled'}
        style={styles.number}
      />
      {marking.marks.slice(0, MAX_MARK_COUNT).map(({ typeId, color, status }) => (
        <TypeMark key={typeId} color={color} status={status} />
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    ...NO_PAINT_LAYER,
    width: '100%',
    minHeight: 74,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 3,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceVariant,
  },
  // The full width makes the marks wrap below the number, without a container of their own.
  number: { width: '100%', alignItems: 'center', marginBottom: spacing.xxs },
}));
