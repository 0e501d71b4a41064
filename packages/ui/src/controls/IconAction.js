import { StyleSheet } from 'react-native';
import { Icon } from '../display/Icon';
import { radii, TOUCH_TARGET } from '../theme/scales';
import { Touchable } from './Touchable';

export function IconAction({ icon, label, color, size = 24, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.action, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
