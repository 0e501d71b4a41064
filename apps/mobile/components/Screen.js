import {
  ButtonRow,
  Callout,
  createThemedStyles,
  FAB_CLEARANCE,
  FormScrollView,
  spacing,
} from '@callboard/ui';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePane } from '../context/pane';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';

export const MAX_CONTENT_WIDTH = 720;

/**
 * The frame of every screen: header, offline banner, safe areas, keyboard avoidance and footer.
 * With `scroll={false}`, `children` fill the body and scroll by themselves. Without a `title`
 * there is no header. `error` says why the footer's action failed.
 */
export function Screen({ title, actions, subheader, scroll = true, footer, error, fab, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTab, isSplit } = usePane();
  const hasTabBarBelow = isTab && !isSplit;
  const hasBannerBeside = isSplit && !isTab;
  const bottomInset = hasTabBarBelow ? 0 : insets.bottom;

  return (
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[title !== undefined && styles.header, { paddingTop: insets.top }]}>
        {title !== undefined && <ScreenHeader title={title} actions={actions} />}
        {subheader}
      </View>
      {!hasBannerBeside && <OfflineBanner />}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
        {scroll ? (
          <FormScrollView
            contentContainerStyle={[styles.column, styles.content, fab && styles.contentAboveFab]}
          >
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        {fab}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
          {error ? (
            <View style={styles.column}>
              <Callout tone="error">{error}</Callout>
            </View>
          ) : null}
          <ButtonRow style={styles.column}>{footer}</ButtonRow>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.surface },
  body: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xl },
  contentAboveFab: { paddingBottom: FAB_CLEARANCE },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
