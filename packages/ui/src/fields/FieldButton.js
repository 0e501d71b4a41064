import { Keyboard, StyleSheet } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { scaleLineCount } from '../theme/fontScale';
import { radii, spacing } from '../theme/scales';
import { fieldStyles } from './FieldFrame';
import { useFieldRef } from './useFieldRef';

/** The control of a field whose value is chosen in a picker. */
export function FieldButton({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  ref,
  ...touchableProps
}) {
  return (
    <Touchable
      ref={useFieldRef(ref)}
      aria-label={label}
      accessibilityValue={{ text: valueText ?? placeholder }}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[fieldStyles.control, styles.button]}
      {...touchableProps}
    >
      <AppText
        variant="input"
        color={valueText ? 'text' : 'textSecondary'}
        numberOfLines={scaleLineCount(2)}
        style={styles.value}
      >
        {valueText ?? placeholder}
      </AppText>
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.sm,
  },
  value: { flex: 1 },
});
