import { createThemedStyles, radii, Touchable } from '@callboard/ui';
import { StyleSheet } from 'react-native';

/**
 * A transparent button over content that is `aria-hidden`. A button costs more to render than the
 * content of a cell, so the dense views draw first, and mount their targets inside Deferred.
 */
export function TapTarget({ label, style = StyleSheet.absoluteFill, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.target, style]}
      pressedStyle={styles.pressed}
      {...touchableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { borderRadius: radii.sm },
  pressed: { opacity: 0.2, backgroundColor: colors.text },
}));
