import { getMinuteOfDay } from '@callboard/core/time';
import { createThemedStyles, radii } from '@callboard/ui';
import { View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

export function NowLine({ metrics }) {
  const styles = useStyles();
  const now = useNow();
  const { formatTime } = useTimeFormat();
  const position = { top: getMinuteOfDay(now) * metrics.minuteHeight, left: metrics.gutterWidth };
  return (
    <View role="img" aria-label={`Now, ${formatTime(now)}`} style={[styles.line, position]}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    right: 0,
    height: 2,
    pointerEvents: 'none',
    backgroundColor: colors.accent,
  },
  dot: {
    top: -4,
    left: -4,
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
