import { getScope } from '@callboard/core/permissions';
import { AppText, createThemedStyles, spacing } from '@callboard/ui';
import { useAccount } from '../../context/agency';

export function ScopeNotice() {
  const styles = useStyles();
  if (getScope(useAccount(), 'events', 'view') !== 'own') return null;
  return (
    <AppText variant="small" color="onPrimaryContainer" style={styles.notice}>
      You see only your own events, so conflicts may be incomplete.
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { padding: spacing.sm, textAlign: 'center', backgroundColor: colors.primaryContainer },
}));
