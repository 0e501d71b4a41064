import { spacing, ToggleChip } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

/** A toolbar's single choice. Unlike the ChoiceChips field, it does not display its `label`. */
export const RadioChips = memo(function RadioChips({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {options.map((option) => (
        <ToggleChip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
});
