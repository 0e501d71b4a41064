import { StyleSheet, Text, View } from 'react-native';
import { getTint } from '../theme/getTint';
import { radii, spacing, typography } from '../theme/scales';
import { useAppTheme } from '../theme/themeContext';
import { Icon } from './Icon';

/** A state pill in a theme `tone`, or tinted from a #RRGGBB `color`. */
export function Tag({ label, tone = 'neutral', color, icon, style, ...viewProps }) {
  const theme = useAppTheme();
  const { background, text } = color ? getTint(color, theme) : theme.tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }, style]} {...viewProps}>
      {icon ? <Icon name={icon} size={14} color={text} /> : null}
      <Text numberOfLines={1} style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  label: { ...typography.smallStrong, flexShrink: 1 },
});
