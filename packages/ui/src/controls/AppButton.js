import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { radii, spacing, TOUCH_TARGET, typography } from '../theme/scales';
import { useAppTheme } from '../theme/themeContext';

const PAPER_MODES = {
  primary: 'contained',
  danger: 'contained',
  secondary: 'outlined',
  tonal: 'contained-tonal',
  text: 'text',
};

// Paper limits the label to one line, which a larger scale would truncate.
const MAX_FONT_SCALE = 1.5;

const renderSpinner = ({ color }) => <ActivityIndicator aria-hidden color={color} />;

/** While `loading`, presses are ignored but the button keeps its colour and keyboard focus. */
export function AppButton({
  label,
  variant = 'primary',
  icon,
  loading = false,
  compact = false,
  onPress,
  style,
  'aria-label': accessibleName = label,
  ...buttonProps
}) {
  const { colors } = useAppTheme();
  const dangerColors = variant === 'danger' && {
    buttonColor: colors.error,
    textColor: colors.onError,
  };
  return (
    <Button
      mode={PAPER_MODES[variant]}
      icon={loading ? renderSpinner : icon}
      accessibilityLabel={accessibleName}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={() => {
        if (!loading) onPress();
      }}
      style={[styles.button, style]}
      contentStyle={compact ? styles.compactContent : styles.content}
      labelStyle={compact && typography.label}
      {...dangerColors}
      {...buttonProps}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  // Every variant has the outlined one's border, so that all are equally tall.
  button: { maxWidth: '100%', borderWidth: 1, borderRadius: radii.xl },
  content: { minHeight: TOUCH_TARGET + spacing.xxs },
  compactContent: { minHeight: TOUCH_TARGET },
});
