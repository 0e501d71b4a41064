import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { radii, spacing, TOUCH_TARGET } from '../theme/scales';
import { useAppTheme } from '../theme/themeContext';

// Keys of the theme's colours.
const VARIANT_COLORS = {
  primary: { text: 'onPrimary', background: 'primary' },
  danger: { text: 'onError', background: 'error' },
  tonal: { text: 'onPrimaryContainer', background: 'primaryContainer' },
  secondary: { text: 'primary', border: 'outline' },
  text: { text: 'primary' },
};

// 12% opacity, as the last two digits of #RRGGBBAA.
const RIPPLE_ALPHA = '1F';

function getColorKeys(variant, disabled) {
  const colorKeys = VARIANT_COLORS[variant];
  if (!disabled) return colorKeys;
  return {
    text: 'onSurfaceDisabled',
    background: colorKeys.background && 'surfaceDisabled',
    border: colorKeys.border && 'surfaceDisabled',
  };
}

/**
 * Replaces Paper's Button, whose one-line label is truncated at large font scales. While `loading`,
 * presses are ignored but the button keeps its colour and keyboard focus.
 */
export function AppButton({
  label,
  variant = 'primary',
  icon,
  loading = false,
  compact = false,
  disabled,
  onPress,
  style,
  'aria-label': accessibleName = label,
}) {
  const { colors } = useAppTheme();
  const { text, background, border } = getColorKeys(variant, disabled);
  return (
    <View style={[styles.button, { backgroundColor: colors[background] }, style]}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={accessibleName}
        aria-busy={loading}
        disabled={disabled}
        rippleColor={`${colors[text]}${RIPPLE_ALPHA}`}
        onPress={() => {
          if (!loading) onPress();
        }}
        style={styles.touchable}
      >
        <View
          style={[
            styles.content,
            compact && styles.compactContent,
            variant === 'text' && styles.textContent,
            border && { borderColor: colors[border] },
          ]}
        >
          {loading && <ActivityIndicator aria-hidden color={colors[text]} />}
          {icon && !loading ? <Icon name={icon} size={18} color={text} /> : null}
          <AppText
            selectable={false}
            variant={compact ? 'label' : 'bodyStrong'}
            color={text}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 64, maxWidth: '100%', borderRadius: radii.xl },
  touchable: { borderRadius: radii.xl },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET + spacing.xs,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    // Every variant has the outlined one's border, so that all are equally tall.
    borderWidth: 1,
    borderRadius: radii.xl,
    borderColor: 'transparent',
  },
  compactContent: { minHeight: TOUCH_TARGET },
  textContent: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
