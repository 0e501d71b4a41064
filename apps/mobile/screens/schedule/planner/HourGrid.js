import { createThemedStyles, spacing, typography } from '@callboard/ui';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { Deferred } from '../dated/Deferred';
import { NO_PAINT_LAYER } from '../dated/paintLayer';
import { SlotSurface } from '../dated/SlotSurface';
import { DEFAULT_START_HOUR } from '../useScheduleActions';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const EVEN_HOURS = HOURS.filter((hour) => hour % 2 === 0);

/** To keep the view count low, one Text holds all labels and each band draws two hour lines. */
export const HourGrid = memo(function HourGrid({ personId, metrics, actions }) {
  const styles = useStyles();
  const { formatHour } = useTimeFormat();
  const { hourHeight, gutterWidth, fontScale } = metrics;
  const labelsStyle = {
    top: -hourHeight / 2,
    width: gutterWidth - spacing.sm,
    fontSize: typography.small.fontSize * fontScale,
    // Android rounds up, so a floating-point error would add a pixel to each line.
    lineHeight: hourHeight - 0.001,
  };
  const bandsStyle = {
    height: HOURS.length * hourHeight,
    marginLeft: gutterWidth,
    paddingBottom: hourHeight - 1,
    gap: hourHeight - 1,
  };

  return (
    <>
      <Text aria-hidden allowFontScaling={false} style={[styles.labels, labelsStyle]}>
        {HOURS.map(formatHour).join('\n')}
      </Text>
      <View style={bandsStyle}>
        {EVEN_HOURS.map((hour) => (
          <View key={hour} style={styles.band} />
        ))}
      </View>
      {actions.createEvent && (
        <Deferred>
          <SlotSurface
            isVertical
            label="Start an event on this day"
            slotSize={hourHeight}
            slotCount={HOURS.length}
            defaultSlot={DEFAULT_START_HOUR}
            onSelect={(hour) => actions.createEventOnPage({ hour, personId })}
            style={{ left: gutterWidth }}
          />
        </Deferred>
      )}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    ...NO_PAINT_LAYER,
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  labels: {
    ...typography.small,
    position: 'absolute',
    textAlign: 'right',
    color: colors.textSecondary,
  },
}));
