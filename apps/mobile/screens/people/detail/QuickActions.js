import { AppText, createThemedStyles, Icon, radii, spacing, Touchable } from '@callboard/ui';
import { useWindowDimensions, View } from 'react-native';
import { useDocuments } from '../../../hooks/useDocuments';
import { useLinks } from '../../../hooks/useLinks';

const MIN_ACTION_WIDTH = 56;

function QuickAction({ icon, label, ...touchableProps }) {
  const styles = useStyles();
  const flexBasis = MIN_ACTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable style={[styles.action, { flexBasis }]} {...touchableProps}>
      <Icon name={icon} size={22} color="primary" />
      <AppText variant="smallStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function QuickActions({ person: { id, kind, phone, email } }) {
  const styles = useStyles();
  const { openDialer, openMessages, openMail } = useLinks();
  const { shareCompCards, isPreparing } = useDocuments();
  return (
    <View style={styles.row}>
      <QuickAction
        icon="phone-outline"
        label="Call"
        disabled={!phone}
        onPress={() => openDialer(phone)}
      />
      <QuickAction
        icon="message-outline"
        label="Text"
        disabled={!phone}
        onPress={() => openMessages(phone)}
      />
      <QuickAction
        icon="email-outline"
        label="E-mail"
        disabled={!email}
        onPress={() => openMail(email)}
      />
      {kind === 'talent' && (
        <QuickAction
          icon="card-account-details-outline"
          label={isPreparing ? 'Preparing…' : 'Comp card'}
          onPress={() => shareCompCards([id])}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  label: { maxWidth: '100%', textAlign: 'center' },
}));
