import { createThemedStyles, FAB_CLEARANCE, spacing, typography } from '@callboard/ui';
import { memo, useLayoutEffect, useRef } from 'react';
import { Pressable, ScrollView, Text } from 'react-native';
import { useTimeFormat } from '../../../lib/useTimeFormat';
import { SwipeArea } from '../dated/SwipeArea';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** The grid is the same on every day, so a page turn leaves it untouched. */
const HourGrid = memo(function HourGrid({ dayNavigation, personId, metrics, actions }) {
  const styles = useStyles();
  const { formatHour } = useTimeFormat();
  const slotStyle = { height: metrics.hourHeight, marginLeft: metrics.gutterWidth };
  const labelStyle = [
    styles.hourLabel,
    { width: metrics.gutterWidth, top: -9 * metrics.fontScale },
  ];

  return HOURS.map((hour) => {
    const hourText = formatHour(hour);
    return (
      <Pressable
        key={hour}
        role="button"
        aria-label={actions.createEvent ? `Start an event at ${hourText}` : hourText}
        disabled={!actions.createEvent}
        onPress={() => actions.createEvent({ day: dayNavigation.getDay(), hour, personId })}
        style={({ pressed }) => [styles.slot, slotStyle, pressed && styles.pressedSlot]}
      >
        <Text style={labelStyle}>{hourText}</Text>
      </Pressable>
    );
  });
});

/** The scrolling hour grid. It opens at `initialHour`, and `children` are laid over it. */
export function Timeline({ initialHour, children, ...gridProps }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const initialOffset = initialHour * gridProps.metrics.hourHeight;

  // react-native-web ignores `contentOffset`.
  useLayoutEffect(() => {
    scrollRef.current.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      contentOffset={{ x: 0, y: initialOffset }}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <SwipeArea dayNavigation={gridProps.dayNavigation}>
        <HourGrid {...gridProps} />
        {children}
      </SwipeArea>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  content: { paddingTop: spacing.lg, paddingBottom: FAB_CLEARANCE },
  slot: { borderTopWidth: 1, borderTopColor: colors.line },
  pressedSlot: { backgroundColor: colors.pressed },
  hourLabel: {
    ...typography.small,
    position: 'absolute',
    right: '100%',
    paddingRight: spacing.sm,
    textAlign: 'right',
    color: colors.textSecondary,
  },
}));
