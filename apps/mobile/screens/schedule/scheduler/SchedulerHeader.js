import { formatWeekday, getDayOfMonth, listDays } from '@callboard/core/time';
import { AppText, createThemedStyles, spacing } from '@callboard/ui';
import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { MAX_GRID_FONT_SCALE } from '../dated/gridFontScale';
import { getHourTicks } from './hourTicks';

const HOUR_LABEL_WIDTH = 40;
const MIN_ONE_LINE_WIDTH = 64;

export const SchedulerHeader = memo(function SchedulerHeader({ firstDay, metrics }) {
  const styles = useStyles();
  const today = useToday();
  const { formatHour } = useTimeFormat();
  const { nameWidth, dayWidth, dayCount } = metrics;
  const ticks = getHourTicks(dayWidth);
  const isStacked = dayWidth < MIN_ONE_LINE_WIDTH;
  const dayStyle = [
    { width: dayWidth },
    styles.day,
    isStacked && styles.stackedDay,
    ticks.length > 0 && styles.dayWithTicks,
  ];

  return (
    <View style={[{ paddingLeft: nameWidth }, styles.header]}>
      {listDays(firstDay, dayCount).map((dayKey, column) => (
        <Fragment key={column}>
          <AppText
            variant="captionStrong"
            color={dayKey === today ? 'primary' : 'text'}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={dayStyle}
          >
            {`${formatWeekday(dayKey)}${isStacked ? '\n' : ' '}${getDayOfMonth(dayKey)}`}
          </AppText>
          {ticks.map(({ hour, left }) => (
            <AppText
              key={hour}
              aria-hidden
              variant="small"
              color="textSecondary"
              allowFontScaling={false}
              style={[{ left: nameWidth + column * dayWidth + left }, styles.hourLabel]}
            >
              {formatHour(hour).replace(':00', '')}
            </AppText>
          ))}
        </Fragment>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.surface,
  },
  day: {
    paddingVertical: 13,
    textAlign: 'center',
    borderLeftWidth: 1,
    borderLeftColor: colors.line,
  },
  stackedDay: { paddingVertical: spacing.xs },
  dayWithTicks: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
  hourLabel: {
    position: 'absolute',
    bottom: spacing.xs,
    width: HOUR_LABEL_WIDTH,
    marginLeft: -HOUR_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
}));
