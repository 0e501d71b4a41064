import { StyleSheet, View } from 'react-native';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { scaleLineCount } from '../theme/fontScale';
import { radii, spacing, TOUCH_TARGET } from '../theme/scales';
import { useAppTheme } from '../theme/themeContext';
import { IconAction } from './IconAction';
import { Touchable } from './Touchable';

/** A checkbox when `selected` is given; a button without it, or when `onClear` is what unselects. */
export function ToggleChip({
  label,
  icon,
  selected,
  onClear,
  clearLabel = `Clear ${label}`,
  role = selected === undefined || onClear ? 'button' : 'checkbox',
  style,
  ...touchableProps
}) {
  const { colors, tones } = useAppTheme();
  const { background, text } = selected ? tones.primary : tones.neutral;
  const borderColor = selected ? colors.primary : background;
  return (
    <View style={[styles.chip, style]}>
      <View style={[styles.pill, { backgroundColor: background, borderColor }]} />
      <Touchable
        role={role}
        aria-checked={role === 'button' ? undefined : Boolean(selected)}
        style={[styles.content, onClear && styles.contentBeforeClear]}
        {...touchableProps}
      >
        {icon ? <Icon name={icon} size={18} color={text} /> : null}
        <AppText
          variant="captionStrong"
          color={text}
          numberOfLines={scaleLineCount(1)}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {onClear ? (
        <IconAction icon="close" size={16} color={text} label={clearLabel} onPress={onClear} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignSelf: 'flex-start', flexShrink: 1, maxWidth: '100%' },
  // The pill is drawn shorter than the touch target.
  pill: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  content: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
  contentBeforeClear: { paddingRight: 0 },
  label: { flexShrink: 1 },
});
