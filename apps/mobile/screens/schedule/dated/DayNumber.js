import { createThemedStyles, fonts, radii, spacing } from '@callboard/ui';
import { Text, View } from 'react-native';
import { MAX_GRID_FONT_SCALE } from './gridFontScale';
import { NO_PAINT_LAYER } from './paintLayer';

const DISC_SIZE = 36;

export function DayNumber({ value, isToday, isSelected, isOutsideMonth, style }) {
  const styles = useStyles();
  const hasDisc = isToday || isSelected;
  const number = (
    <Text
      aria-hidden
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={[
        styles.number,
        isOutsideMonth && styles.outsideNumber,
        isToday && styles.todayNumber,
        !hasDisc && style,
      ]}
    >
      {value}
    </Text>
  );
  if (!hasDisc) return number;
  return (
    <View style={style}>
      <View style={[styles.disc, isToday && styles.todayDisc]}>{number}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    minWidth: DISC_SIZE,
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  todayDisc: { backgroundColor: colors.primary },
  number: {
    ...NO_PAINT_LAYER,
    fontFamily: fonts.semibold,
    fontSize: 16,
    lineHeight: 20,
    paddingVertical: spacing.sm,
    textAlign: 'center',
    color: colors.text,
  },
  outsideNumber: { fontFamily: fonts.regular, fontSize: 14, color: colors.textSecondary },
  todayNumber: { fontFamily: fonts.bold, color: colors.onPrimary },
}));
