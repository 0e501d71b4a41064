import { View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { radii } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';
import { rowStyles } from './rowStyles';
import { RowText } from './RowText';

/** The whole row is the switch, so the track is only drawn: a nested Switch would be a second control. */
export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  disabled,
  flush = false,
  style,
  'aria-label': accessibleName = label,
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={accessibleName}
      aria-checked={Boolean(value)}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[rowStyles.row, !flush && rowStyles.inset, style]}
    >
      <RowText title={label} subtitle={description} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: { width: 16, height: 16, borderRadius: radii.full, backgroundColor: colors.outline },
  thumbOn: { width: 20, height: 20, backgroundColor: colors.onPrimary },
}));
