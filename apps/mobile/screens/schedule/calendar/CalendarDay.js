import { formatDaySummary } from '@callboard/core/schedule';
import { formatLongDay } from '@callboard/core/time';
import { createThemedStyles, spacing, Touchable } from '@callboard/ui';
import { View } from 'react-native';
import { DayNumber } from '../dated/DayNumber';
import { TypeMark } from './TypeMark';

const MAX_MARK_COUNT = 6;

/** The month grid's `dayComponent`. `marking` is the day's summary. */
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
      <DayNumber value={date.day} isToday={isToday} isOutsideMonth={state === 'disabled'} />
      {marking.eventCount > 0 && (
        <View style={styles.marks}>
          {marking.marks.slice(0, MAX_MARK_COUNT).map((mark) => (
            <TypeMark key={mark.typeId} {...mark} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    width: '100%',
    minHeight: 74,
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceVariant,
  },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.xs,
    paddingHorizontal: 3,
  },
}));
