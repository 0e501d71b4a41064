import { AppButton } from '@callboard/ui';
import { useAuth } from '../../context/auth';
import { AuthLayout } from './AuthLayout';
import { EntryChoices } from './EntryChoices';

export function CreateOrJoinScreen() {
  const { user, signOut } = useAuth();
  return (
    <AuthLayout headline="Create or join" intro={`${user.email} is not part of an agency yet.`}>
      <EntryChoices />
      <AppButton variant="text" label="Sign out" onPress={signOut} />
    </AuthLayout>
  );
}
