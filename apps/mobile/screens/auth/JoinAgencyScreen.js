import { inviteCodeSchema } from '@callboard/core/invites';
import { FormTextField } from '@callboard/ui';
import { z } from 'zod';
import { useAuth } from '../../context/auth';
import { AuthLayout } from './AuthLayout';
import { EntryPanel } from './EntryPanel';
import { getNextFieldProps } from './getNextFieldProps';
import { useEntryForm } from './useEntryForm';

const joinSchema = z.object({ code: inviteCodeSchema });

export function JoinAgencyScreen() {
  const { joinAgency } = useAuth();
  const form = useEntryForm({
    schema: joinSchema,
    defaultValues: { code: '' },
    enterAgency: joinAgency,
  });

  return (
    <AuthLayout
      title="Join with a code"
      intro="Enter the code from your invite. If it came by e-mail, join with that address."
    >
      <EntryPanel form={form} submitLabel="Join agency">
        <FormTextField
          control={form.control}
          name="code"
          label="Invite code"
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          {...getNextFieldProps(form, 'email')}
        />
      </EntryPanel>
    </AuthLayout>
  );
}
