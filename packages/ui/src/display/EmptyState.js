import { View } from 'react-native';
import { radii, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `children` are the buttons that lead on. */
export function EmptyState({ icon, title, message, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      {icon ? (
        <View style={styles.badge}>
          <Icon name={icon} size={34} color="primary" />
        </View>
      ) : null}
      <AppText role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  badge: {
    marginBottom: spacing.sm,
    padding: 20,
    borderRadius: radii.xl,
    backgroundColor: colors.primaryContainer,
  },
  text: { width: '100%', maxWidth: 340, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 300, gap: spacing.sm, marginTop: spacing.lg },
}));
