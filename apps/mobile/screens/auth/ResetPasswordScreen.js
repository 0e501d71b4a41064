import { emailFormSchema } from '@callboard/core/accounts';
import { AppButton, Callout, Panel } from '@callboard/ui';
import { useState } from 'react';
import { EmailField } from '../../components/CredentialFields';
import { useServices } from '../../context/services';
import { useServerForm } from '../../hooks/useServerForm';
import { AuthLayout } from './AuthLayout';

export function ResetPasswordScreen() {
  const { authClient } = useServices();
  const [sentTo, setSentTo] = useState(null);
  const form = useServerForm({
    schema: emailFormSchema,
    defaultValues: { email: '' },
    fieldsByReason: { invalid_email: 'email' },
    async onSubmit({ email }) {
      setSentTo(null);
      await authClient.sendPasswordReset(email);
      setSentTo(email);
    },
  });

  return (
    <AuthLayout
      title="Reset your password"
      intro="We will e-mail you a link for choosing a new password."
    >
      <Panel>
        <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submit} />
        {form.formError ? <Callout tone="error">{form.formError}</Callout> : null}
        {sentTo ? (
          <Callout tone="success" title="Check your inbox">
            If {sentTo} has an account, the link is on its way.
          </Callout>
        ) : null}
        <AppButton label="Send reset link" loading={form.isSubmitting} onPress={form.submit} />
      </Panel>
    </AuthLayout>
  );
}
