import { canManageAccount } from '@callboard/core/permissions';
import { AppButton, ButtonRow, Callout, useConfirm, useSnackbar } from '@callboard/ui';
import { useState } from 'react';
import { useAccount, useIsOnline } from '../../context/agency';
import { useServices } from '../../context/services';
import { useTask } from '../../hooks/useTask';
import { InviteCodeDialog } from './InviteCodeDialog';

/** Resend and revoke for a pending invite; disable or enable for an account. */
export function AccountActions({ account, onRevoked }) {
  const { api } = useServices();
  const manager = useAccount();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [invite, setInvite] = useState(null);
  const { run, isRunning, error } = useTask((performAction) => performAction());
  const { id: accountId, fullName } = account;

  async function resendInvite() {
    const result = await api.accounts.resendInvite({ accountId });
    setInvite({ ...result, channel: account.channel, to: account.sentTo });
  }

  async function revokeInvite() {
    const message = `The code sent to ${fullName} will stop working.`;
    if (
      !(await confirm({
        title: 'Revoke this invite?',
        message,
        confirmLabel: 'Revoke',
        danger: true,
      }))
    )
      return;
    await api.accounts.revokeInvite({ accountId });
    showSnackbar('Invite revoked');
    onRevoked();
  }

  async function disableAccount() {
    const message =
      'They lose access at once, on every device. Their bookings and profile stay, and you can enable the account again.';
    if (
      !(await confirm({
        title: `Disable ${fullName}?`,
        message,
        confirmLabel: 'Disable',
        danger: true,
      }))
    )
      return;
    await api.accounts.updateAccount({ accountId, state: 'disabled' });
    showSnackbar('Account disabled');
  }

  async function enableAccount() {
    await api.accounts.updateAccount({ accountId, state: 'active' });
    showSnackbar('Account enabled');
  }

  const actions = [
    { state: 'invited', grant: 'create', label: 'Resend invite', performAction: resendInvite },
    { state: 'invited', grant: 'delete', label: 'Revoke invite', performAction: revokeInvite },
    { state: 'active', grant: 'edit', label: 'Disable account', performAction: disableAccount },
    { state: 'disabled', grant: 'edit', label: 'Enable account', performAction: enableAccount },
  ].filter(
    ({ state, grant }) => state === account.state && canManageAccount(manager, account, grant),
  );
  if (actions.length === 0) return null;

  return (
    <>
      <ButtonRow>
        {actions.map(({ label, performAction }) => (
          <AppButton
            key={label}
            compact
            variant="secondary"
            label={label}
            disabled={!isOnline || isRunning}
            onPress={() => run(performAction)}
          />
        ))}
      </ButtonRow>
      {error && <Callout tone="error">{error.message}</Callout>}
      {invite && <InviteCodeDialog invite={invite} onDone={() => setInvite(null)} />}
    </>
  );
}
