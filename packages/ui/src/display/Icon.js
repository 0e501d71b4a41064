import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text } from 'react-native';
import { useAppTheme } from '../theme/themeContext';

const GLYPHS = MaterialCommunityIcons.getRawGlyphMap();

/** A decorative glyph. It is a single Text, because list rows render many. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useAppTheme();
  const glyphStyle = { color: colors[color] ?? color, fontSize: size, lineHeight: size };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, glyphStyle, style]}>
      {String.fromCodePoint(GLYPHS[name] ?? GLYPHS.help)}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
});
