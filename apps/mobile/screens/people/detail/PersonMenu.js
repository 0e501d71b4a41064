import { canManageAccount } from '@callboard/core/permissions';
import { OverflowMenu } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ErasePersonDialog } from '../../../components/person/ErasePersonDialog';
import { useAccount, useCan, useRecords } from '../../../context/agency';
import { useExports } from '../../../hooks/useExports';
import { DeletePersonDialog } from './DeletePersonDialog';

// Deleting a person disables their account or revokes their invite.
const ACCOUNT_ACTIONS_ON_DELETE = { active: 'edit', invited: 'delete' };

export function PersonMenu({ person }) {
  const navigation = useNavigation();
  const can = useCan();
  const account = useAccount();
  const linkedAccount = useRecords('accounts').find(({ personId }) => personId === person.id);
  const { exportPersonCard, exportPersonSchedule, exportPersonData } = useExports();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const leaveScreen = () => navigation.isFocused() && navigation.goBack();

  const isAdmin = account.role === 'admin';
  // Users remove themselves with "Delete my account", which asks for their password.
  const isOwnRecord = person.id === account.personId;
  const accountAction = ACCOUNT_ACTIONS_ON_DELETE[person.accountState];
  const canChangeAccount =
    !accountAction || (linkedAccount && canManageAccount(account, linkedAccount, accountAction));

  const items = [
    can('create', 'events') && {
      label: 'Book on a new event',
      icon: 'calendar-plus',
      onPress: () => navigation.push('EventForm', { personIds: [person.id] }),
    },
    !person.accountState &&
      !isOwnRecord &&
      can('create', 'accounts') && {
        label: 'Invite as user',
        icon: 'account-plus-outline',
        onPress: () => navigation.navigate('InviteUser', { personId: person.id }),
      },
    linkedAccount &&
      can('view', 'accounts') && {
        label: 'Account and permissions',
        icon: 'shield-account-outline',
        onPress: () => navigation.push('UserPermissions', { accountId: linkedAccount.id }),
      },
    {
      label: 'Share contact',
      icon: 'card-account-phone-outline',
      onPress: () => exportPersonCard(person.id),
    },
    can('view', 'events') && {
      label: 'Export schedule',
      icon: 'calendar-export',
      onPress: () => exportPersonSchedule(person.id),
    },
    isAdmin && {
      label: 'Export all their data',
      icon: 'database-export-outline',
      onPress: () => exportPersonData(person.id),
    },
    can('delete', 'people', person) &&
      !isOwnRecord &&
      canChangeAccount && {
        label: 'Delete',
        icon: 'trash-can-outline',
        danger: true,
        onPress: () => setOpenDialog('delete'),
      },
    isAdmin &&
      !isOwnRecord && {
        label: 'Erase for good',
        icon: 'delete-forever-outline',
        danger: true,
        onPress: () => setOpenDialog('erase'),
      },
  ];

  return (
    <>
      <OverflowMenu items={items} />
      {openDialog === 'delete' && (
        <DeletePersonDialog person={person} onDeleted={leaveScreen} onDismiss={closeDialog} />
      )}
      {openDialog === 'erase' && (
        <ErasePersonDialog person={person} onErased={leaveScreen} onDismiss={closeDialog} />
      )}
    </>
  );
}
