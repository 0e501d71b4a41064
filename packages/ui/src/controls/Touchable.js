import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY } from '../theme/scales';
import { getKeyboardProps } from './getKeyboardProps';

/** A Pressable that shows its pressed and disabled states. */
export function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...getKeyboardProps({ role, disabled, onPress })}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
