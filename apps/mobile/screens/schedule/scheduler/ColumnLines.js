import { createThemedStyles } from '@callboard/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { getHourTicks } from './hourTicks';

/** The vertical grid, drawn once behind all rows. */
export const ColumnLines = memo(function ColumnLines({ metrics }) {
  const styles = useStyles();
  const { nameWidth, dayWidth, dayCount } = metrics;
  return Array.from({ length: dayCount }, (_, column) => (
    <View key={column} style={[styles.line, { left: nameWidth + column * dayWidth }]}>
      {getHourTicks(dayWidth).map(({ hour, left }) => (
        <View key={hour} style={[styles.line, styles.hourLine, { left }]} />
      ))}
    </View>
  ));
});

const useStyles = createThemedStyles(({ colors }) => ({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.line },
  hourLine: { opacity: 0.45 },
}));
