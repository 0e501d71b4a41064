import { isLastAdmin, isSameAccess } from '@callboard/core/accounts';
import { canManageAccount } from '@callboard/core/permissions';
import {
  AppButton,
  Callout,
  EmptyState,
  ItemRow,
  Panel,
  useSnackbar,
  ValueRow,
} from '@callboard/ui';
import { useState } from 'react';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { Screen } from '../../components/Screen';
import { useAccount, useIsOnline, useRecord } from '../../context/agency';
import { useServices } from '../../context/services';
import { useAccounts } from '../../hooks/useAccounts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useTask } from '../../hooks/useTask';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { AccountActions } from './AccountActions';
import { AccountRow } from './AccountRow';
import { AccountStateTag } from './AccountStateTag';
import { GrantsEditor } from './GrantsEditor';
import { RolePanel } from './RolePanel';

function AccountEditor({ account, isOnlyAdmin, navigation }) {
  const { api } = useServices();
  const manager = useAccount();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const { formatDateTime } = useTimeFormat();
  const person = useRecord('people', account.personId);
  const [editedAccess, setEditedAccess] = useState(null);

  // Once the stored account matches the edit, the screen follows the stored account again.
  if (editedAccess && isSameAccess(editedAccess, account)) setEditedAccess(null);

  const access = editedAccess ?? { role: account.role, grants: account.grants };
  const isDirty = editedAccess !== null && !editedAccess.isSaved;
  const isEditable = canManageAccount(manager, account) && !isOnlyAdmin;
  const allowLeave = useLeaveGuard(isDirty);
  const editAccess = ({ role, grants }) => setEditedAccess({ role, grants });

  const save = useTask(async () => {
    await api.accounts.updateAccount({ accountId: account.id, ...access });
    // The reply can arrive before the account's snapshot.
    setEditedAccess((current) => (current === access ? { ...access, isSaved: true } : current));
    showSnackbar('Permissions saved');
  });

  function leaveScreen() {
    allowLeave();
    navigation.goBack();
  }

  const openPerson = () => navigation.navigate('PersonDetail', { personId: person.id });

  return (
    <Screen
      title="Permissions"
      error={save.error?.message}
      footer={
        isEditable && (
          <AppButton
            label="Save"
            disabled={!isDirty || !isOnline}
            loading={save.isRunning}
            onPress={save.run}
          />
        )
      }
    >
      {isEditable && <ConnectionNotice />}
      <Panel divided>
        <AccountRow
          account={account}
          onPress={person && !person.deleted ? openPerson : undefined}
          right={null}
        />
        <ItemRow title="Account" right={<AccountStateTag account={account} />} />
        {account.state === 'invited' && (
          <ValueRow label="Code valid until" value={formatDateTime(account.expiresAt)} />
        )}
      </Panel>
      {isOnlyAdmin ? (
        <Callout>
          An agency needs at least one admin. To change or disable this account, make someone else
          an admin first.
        </Callout>
      ) : (
        <AccountActions account={account} onRevoked={leaveScreen} />
      )}
      <RolePanel access={access} readOnly={!isEditable} onChange={editAccess} />
      <GrantsEditor access={access} readOnly={!isEditable} onChange={editAccess} />
    </Screen>
  );
}

export function UserPermissionsScreen({ navigation, route }) {
  const accounts = useAccounts();
  const account = accounts.find(({ id }) => id === route.params.accountId);
  if (!account) {
    return (
      <Screen title="Permissions">
        <EmptyState
          icon="account-question-outline"
          title="User not found"
          message="The invite was accepted or revoked, or the account was deleted. Go back to see the current users."
        />
      </Screen>
    );
  }
  return (
    <AccountEditor
      account={account}
      isOnlyAdmin={isLastAdmin(account, accounts)}
      navigation={navigation}
    />
  );
}
