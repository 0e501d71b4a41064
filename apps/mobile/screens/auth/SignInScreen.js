import { signInSchema } from '@callboard/core/accounts';
import { AppButton, AppText, Callout, Panel, spacing } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { EmailField, PasswordField } from '../../components/CredentialFields';
import { useAuth } from '../../context/auth';
import { useServerForm } from '../../hooks/useServerForm';
import { AuthLayout } from './AuthLayout';
import { EntryChoices } from './EntryChoices';
import { getNextFieldProps } from './getNextFieldProps';

export function SignInScreen({ navigation }) {
  const { notice, signIn } = useAuth();
  const form = useServerForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    fieldsByReason: { wrong_credentials: 'password', invalid_email: 'email' },
    onSubmit: signIn,
  });

  return (
    <AuthLayout headline="Callboard" intro="Your agency’s bookings and people, in one place.">
      {notice && !form.formError ? <Callout>{notice}</Callout> : null}
      <Panel>
        <EmailField control={form.control} {...getNextFieldProps(form, 'password')} />
        <PasswordField control={form.control} onSubmitEditing={form.submit} />
        {form.formError ? <Callout tone="error">{form.formError}</Callout> : null}
        <AppButton
          label="Sign in"
          loading={form.isSubmitting}
          onPress={form.submit}
          style={styles.submit}
        />
        <AppButton
          compact
          variant="text"
          label="Forgot password?"
          onPress={() => navigation.navigate('ResetPassword')}
          style={styles.reset}
        />
      </Panel>
      <AppText variant="label" color="textSecondary" style={styles.prompt}>
        New to Callboard?
      </AppText>
      <EntryChoices />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.xs },
  reset: { marginVertical: -spacing.sm },
  prompt: { marginTop: spacing.sm, textAlign: 'center' },
});
