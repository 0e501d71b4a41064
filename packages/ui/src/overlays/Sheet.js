import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from '../controls/ButtonRow';
import { IconAction } from '../controls/IconAction';
import { AppText } from '../display/AppText';
import { radii, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';
import { Overlay } from './Overlay';

const MAX_WIDTH = 560;

/** A tall dialog for a list: at the bottom edge on a phone, centred on a wider window. */
export function Sheet({ visible, title, footer, onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useWindowDimensions().width > MAX_WIDTH;
  if (!visible) return null;

  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      style={[styles.position, isCentered && styles.centeredPosition, { marginTop: insets.top }]}
    >
      <View
        style={[styles.sheet, isCentered ? styles.centeredSheet : { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" aria-level={2} variant="heading" style={styles.fill}>
            {title}
          </AppText>
          <IconAction icon="close" label="Close" onPress={() => onDismiss()} />
        </View>
        <View style={styles.fill}>{children}</View>
        {footer ? <ButtonRow style={styles.footer}>{footer}</ButtonRow> : null}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: { alignItems: 'center', paddingTop: spacing.xl },
  centeredPosition: { justifyContent: 'center', paddingBottom: spacing.xl },
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  centeredSheet: { maxHeight: 720, borderRadius: radii.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
  },
  fill: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
