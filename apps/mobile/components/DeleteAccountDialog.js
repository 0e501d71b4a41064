import { passwordFormSchema } from '@callboard/core/accounts';
import { AppDialog } from '@callboard/ui';
import { useAuth } from '../context/auth';
import { useServerForm } from '../hooks/useServerForm';
import { PasswordField } from './CredentialFields';

/** The last step of leaving: asks for the password, then deletes the account. */
export function DeleteAccountDialog({ closesAgency = false, onDismiss }) {
  const { deleteAccount } = useAuth();
  const form = useServerForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    fieldsByReason: { wrong_credentials: 'password' },
    onSubmit: ({ password }) => deleteAccount({ password, closesAgency }),
  });

  return (
    <AppDialog
      visible
      title={closesAgency ? 'Close the agency?' : 'Delete your account?'}
      message="This cannot be undone. Enter your password to continue."
      error={form.formError}
      onDismiss={onDismiss}
      actions={[
        { label: 'Cancel', disabled: form.isSubmitting, onPress: onDismiss },
        {
          label: closesAgency ? 'Close and delete' : 'Delete',
          variant: 'danger',
          loading: form.isSubmitting,
          onPress: form.submit,
        },
      ]}
    >
      <PasswordField control={form.control} onSubmitEditing={form.submit} />
    </AppDialog>
  );
}
