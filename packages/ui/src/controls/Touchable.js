import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY } from '../theme/scales';
import { getSpaceKeyProps } from './getSpaceKeyProps';

/** A Pressable that shows its pressed and disabled states. */
export function Touchable({ role = 'button', disabled, onPress, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...getSpaceKeyProps({ role, disabled, onPress })}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
