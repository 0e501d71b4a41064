import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppButton } from '../controls/AppButton';
import { AppText } from '../display/AppText';
import { Callout } from '../display/Callout';
import { MessageText } from '../display/MessageText';
import { FormScrollView } from '../fields/FormScrollView';
import { isLargeText, MAX_TITLE_FONT_SCALE } from '../theme/fontScale';
import { radii, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';
import { Overlay } from './Overlay';

/**
 * `actions` are AppButton props; the last one is the primary button unless it names a `variant`.
 * The `notice` element and the `error` text stay above the actions while the content scrolls.
 */
export function AppDialog({
  visible,
  title,
  message,
  notice,
  error,
  actions = [],
  onDismiss,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  const buttons = actions.filter(Boolean);
  const safeArea = { marginTop: insets.top, marginBottom: insets.bottom };
  return (
    // A choice must survive a stray tap, such as the second of a double tap on the opening button.
    <Overlay
      label={title}
      dismissOnBackdrop={buttons.length < 2}
      onDismiss={onDismiss}
      style={[styles.position, safeArea]}
    >
      <View style={styles.dialog}>
        <FormScrollView contentContainerStyle={styles.content}>
          <AppText
            role="heading"
            aria-level={2}
            variant="title"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
          {message ? <MessageText color="textSecondary">{message}</MessageText> : null}
          {children}
        </FormScrollView>
        <View style={[styles.footer, isLargeText() && styles.dividedFooter]}>
          {notice}
          {error ? <Callout tone="error">{error}</Callout> : null}
          <View style={styles.actions}>
            {buttons.map((button, index) => (
              <AppButton
                key={index}
                compact
                {...button}
                variant={button.variant ?? (index === buttons.length - 1 ? 'primary' : 'text')}
              />
            ))}
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  position: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  // Large text overflows the dialog, and the line shows that the content continues under it.
  dividedFooter: { borderTopWidth: 1, borderTopColor: colors.line },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
}));
