import { AppButton, ButtonRow } from '@callboard/ui';
import { useState } from 'react';
import { DeleteAccountDialog } from '../../components/DeleteAccountDialog';
import { useAuth } from '../../context/auth';
import { AuthLayout } from './AuthLayout';
import { EntryChoices } from './EntryChoices';

export function CreateOrJoinScreen() {
  const { user, signOut } = useAuth();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <AuthLayout headline="Create or join" intro={`${user.email} is not part of an agency yet.`}>
      <EntryChoices />
      <ButtonRow>
        <AppButton variant="text" label="Sign out" onPress={signOut} />
        <AppButton variant="text" label="Delete my account" onPress={() => setIsDeleting(true)} />
      </ButtonRow>
      {isDeleting && <DeleteAccountDialog onDismiss={() => setIsDeleting(false)} />}
    </AuthLayout>
  );
}
