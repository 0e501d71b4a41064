import { createThemedStyles, fonts, radii } from '@callboard/ui';
import { Text, View } from 'react-native';
import { MAX_GRID_FONT_SCALE } from './gridFontScale';

const DISC_SIZE = 36;

export function DayNumber({ value, isToday, isSelected, isOutsideMonth }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, isSelected && styles.selectedDisc, isToday && styles.todayDisc]}>
      <Text
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={[
          styles.number,
          isOutsideMonth && styles.outsideNumber,
          isToday && styles.todayNumber,
        ]}
      >
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedDisc: { borderWidth: 2, borderColor: colors.primary },
  todayDisc: { backgroundColor: colors.primary },
  number: { fontFamily: fonts.semibold, fontSize: 16, color: colors.text },
  outsideNumber: { fontFamily: fonts.regular, fontSize: 14, color: colors.textSecondary },
  todayNumber: { fontFamily: fonts.bold, color: colors.onPrimary },
}));
