import { createThemedStyles, spacing, typography } from '@callboard/ui';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { useTimeFormat } from '../../../lib/useTimeFormat';
import { SlotSurface } from '../dated/SlotSurface';
import { DEFAULT_START_HOUR } from '../useScheduleActions';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const EVEN_HOURS = HOURS.filter((hour) => hour % 2 === 0);

/** To keep the view count low, each band draws two hour lines. */
export const HourGrid = memo(function HourGrid({ personId, metrics, actions }) {
  const styles = useStyles();
  const { formatHour } = useTimeFormat();
  const { hourHeight, gutterWidth, fontScale } = metrics;
  const bandStyle = [
    styles.band,
    { height: hourHeight + 1, marginBottom: hourHeight - 1, marginLeft: gutterWidth },
  ];
  const labelStyle = [styles.label, { height: hourHeight }];
  const labelsFrame = {
    top: (-typography.small.lineHeight * fontScale) / 2,
    width: gutterWidth - spacing.sm,
  };

  return (
    <>
      <View aria-hidden style={[styles.labels, labelsFrame]}>
        {HOURS.map((hour) => (
          <Text key={hour} style={labelStyle}>
            {formatHour(hour)}
          </Text>
        ))}
      </View>
      {EVEN_HOURS.map((hour) => (
        <View key={hour} style={bandStyle} />
      ))}
      {actions.createEvent && (
        <SlotSurface
          isVertical
          label="Start an event on this day"
          slotSize={hourHeight}
          slotCount={HOURS.length}
          defaultSlot={DEFAULT_START_HOUR}
          onSelect={(hour) => actions.createEventOnPage({ hour, personId })}
          style={{ left: gutterWidth }}
        />
      )}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  band: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
  labels: { position: 'absolute' },
  label: { ...typography.small, textAlign: 'right', color: colors.textSecondary },
}));
