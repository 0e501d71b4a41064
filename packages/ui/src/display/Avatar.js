import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import { fonts, radii } from '../theme/scales';
import { useAppTheme } from '../theme/themeContext';

const AVATAR_TONES = ['primary', 'accent', 'teal', 'violet'];
const RING_WIDTH = 2;

function pickTone(colorKey) {
  let checksum = 0;
  for (let index = 0; index < colorKey.length; index += 1) checksum += colorKey.charCodeAt(index);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

/** The initials stay under the photo, so they show while it loads and if it fails. */
export function Avatar({ initials, colorKey, uri, size = 40, hasRing = false, style }) {
  const { colors, tones } = useAppTheme();
  const { background, text } = tones[pickTone(colorKey ?? initials)];
  const ringWidth = hasRing ? RING_WIDTH : 0;
  const discStyle = {
    width: size,
    height: size,
    fontSize: Math.round(size * 0.37),
    lineHeight: size - 2 * ringWidth,
    color: text,
    backgroundColor: background,
    ...(hasRing && { borderColor: colors.surface }),
  };
  // The Text also draws the disc, because list rows render many.
  const disc = (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[discStyle, styles.disc, hasRing && styles.ring, !uri && style]}
    >
      {initials}
    </Text>
  );
  if (!uri) return disc;

  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      {disc}
      <Image
        source={{ uri }}
        recyclingKey={uri}
        accessibilityLabel=""
        contentPosition="top"
        style={[styles.photo, { margin: ringWidth }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    flexShrink: 0,
    fontFamily: fonts.bold,
    textAlign: 'center',
    borderRadius: radii.full,
  },
  ring: { borderWidth: RING_WIDTH },
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.full },
});
