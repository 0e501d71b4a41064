import { formatInviteCode, INVITE_VALIDITY_DAYS } from '@callboard/core/invites';
import {
  AppDialog,
  AppText,
  Callout,
  createThemedStyles,
  MAX_TITLE_FONT_SCALE,
  radii,
  spacing,
} from '@callboard/ui';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';

function getDeliveryMessage({ delivery, channel, to }) {
  if (delivery === 'sent') return `Sent to ${to}.`;
  const cause =
    delivery === 'failed'
      ? `It could not be sent to ${to}.`
      : `Sending by ${channel === 'mail' ? 'e-mail' : 'SMS'} is not set up.`;
  return `${cause} Pass the code on yourself.`;
}

/** `invite` is the result of inviteUser or resendInvite, with its `channel` and `to`. */
export function InviteCodeDialog({ invite, onDone }) {
  const styles = useStyles();
  const [isCopied, setIsCopied] = useState(false);
  const code = formatInviteCode(invite.code);
  const copyCode = async () => setIsCopied(await Clipboard.setStringAsync(code));

  return (
    <AppDialog
      visible
      title="Invite code"
      message={`It works once, for ${INVITE_VALIDITY_DAYS} days, and will not be shown again.`}
      onDismiss={onDone}
      actions={[
        {
          label: isCopied ? 'Copied' : 'Copy code',
          icon: isCopied ? 'check' : 'content-copy',
          onPress: copyCode,
        },
        { label: 'Done', onPress: onDone },
      ]}
    >
      <AppText
        selectable
        variant="title"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        color="onPrimaryContainer"
        style={styles.code}
      >
        {code}
      </AppText>
      <Callout tone={invite.delivery === 'sent' ? 'success' : 'warning'}>
        {getDeliveryMessage(invite)}
      </Callout>
    </AppDialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: {
    overflow: 'hidden',
    paddingVertical: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
    letterSpacing: 1,
    textAlign: 'center',
  },
}));
