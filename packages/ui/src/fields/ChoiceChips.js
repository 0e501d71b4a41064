import { StyleSheet, View } from 'react-native';
import { ToggleChip } from '../controls/ToggleChip';
import { spacing } from '../theme/scales';
import { FieldMessage } from './FieldMessage';

/** A radio group. `label` is its accessible name and is not drawn. */
export function ChoiceChips({ label, options, value, onChange, error, hint, disabled, style }) {
  return (
    <View style={style}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <ToggleChip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={disabled || option.disabled}
            onPress={() => {
              if (option.value !== value) onChange(option.value);
            }}
          />
        ))}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
