import { StyleSheet, Text } from 'react-native';
import { typography } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';

// Without textAlign, a right-to-left name would move to the far side of its row.
// Without minWidth, a browser would let a long word overflow its row instead of breaking it.
const variantStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([name, font]) => [
      name,
      { ...font, minWidth: 0, textAlign: 'left' },
    ]),
  ),
);

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

/** `color` is a key of the theme's colours, or a value taken from a tone or tint. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const colorStyle = useColorStyles()[color] ?? { color };
  return <Text style={[variantStyles[variant], colorStyle, style]} {...textProps} />;
}
