import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../display/AppText';
import { radii, spacing, typography } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';
import { FieldMessage } from './FieldMessage';

/** The layout of the control inside a FieldFrame. */
export const fieldStyles = StyleSheet.create({
  control: { flex: 1, minWidth: 0, minHeight: 50, padding: spacing.md },
});

/** The outline, notched label and message that all fields share. The control carries the accessible name. */
export function FieldFrame({ label, error, hint, isFocused, disabled, style, children }) {
  const styles = useStyles();
  const labelOverlap = (typography.small.lineHeight * useWindowDimensions().fontScale) / 2;
  const restingLabelColor = isFocused ? 'primary' : 'textSecondary';
  return (
    <View style={style}>
      <View aria-hidden style={[styles.label, { marginBottom: -labelOverlap }]}>
        <View style={[styles.notch, { bottom: labelOverlap - 2 }]} />
        <AppText variant="small" color={error ? 'error' : restingLabelColor}>
          {label}
        </AppText>
      </View>
      <View style={styles.box}>
        <View
          style={[
            styles.outline,
            disabled && styles.disabledOutline,
            isFocused && styles.focusedOutline,
            error && styles.errorOutline,
          ]}
        />
        {children}
      </View>
      <FieldMessage error={error} hint={hint} style={styles.message} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '90%',
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
  notch: { position: 'absolute', left: 0, right: 0, height: 3, backgroundColor: colors.surface },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radii.sm,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
  disabledOutline: { borderColor: colors.line },
  focusedOutline: { borderWidth: 2, borderColor: colors.primary },
  errorOutline: { borderWidth: 2, borderColor: colors.error },
  message: { marginTop: spacing.xs, marginHorizontal: spacing.md },
}));
