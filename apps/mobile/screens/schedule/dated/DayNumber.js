import { createThemedStyles, fonts, radii, spacing } from '@callboard/ui';
import { Text, View } from 'react-native';
import { MAX_GRID_FONT_SCALE } from './gridFontScale';

const DISC_SIZE = 36;

export function DayNumber({ value, isToday, isSelected, isOutsideMonth }) {
  const styles = useStyles();
  const number = (
    <Text
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={[styles.number, isOutsideMonth && styles.outsideNumber, isToday && styles.todayNumber]}
    >
      {value}
    </Text>
  );
  if (!isToday && !isSelected) return number;
  return <View style={[styles.disc, isToday && styles.todayDisc]}>{number}</View>;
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
    fontFamily: fonts.semibold,
    fontSize: 16,
    lineHeight: 20,
    paddingVertical: spacing.sm,
    color: colors.text,
  },
  outsideNumber: { fontFamily: fonts.regular, fontSize: 14, color: colors.textSecondary },
  todayNumber: { fontFamily: fonts.bold, color: colors.onPrimary },
}));
