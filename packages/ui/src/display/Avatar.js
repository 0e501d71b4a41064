import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import { fonts, radii } from '../theme/scales';
import { useAppTheme } from '../theme/themeContext';

const AVATAR_TONES = ['primary', 'accent', 'teal', 'violet'];

function pickTone(colorKey) {
  let checksum = 0;
  for (let index = 0; index < colorKey.length; index += 1) checksum += colorKey.charCodeAt(index);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

/** The initials stay under the photo, so they show while it loads and if it fails. */
export function Avatar({ initials, colorKey, uri, size = 40, style }) {
  const { background, text } = useAppTheme().tones[pickTone(colorKey ?? initials)];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }, style]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: text, fontSize: Math.round(size * 0.37) }]}
      >
        {initials}
      </Text>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  initials: { fontFamily: fonts.bold },
});
