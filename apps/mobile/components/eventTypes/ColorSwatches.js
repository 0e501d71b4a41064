import { EVENT_TYPE_COLORS } from '@callboard/core/records';
import { Icon, radii, spacing, TOUCH_TARGET, Touchable } from '@callboard/ui';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

const SWATCHES_PER_ROW = 5;

export function ColorSwatches({ control, name }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.grid}>
      {Object.entries(EVENT_TYPE_COLORS).map(([colorName, color]) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={colorName}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Icon name="check" size={22} color="white" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: {
    width: `${100 / SWATCHES_PER_ROW}%`,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
