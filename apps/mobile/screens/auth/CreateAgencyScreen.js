import { newAgencySchema } from '@callboard/core/accounts';
import { FormTextField } from '@callboard/ui';
import { useAuth } from '../../context/auth';
import { AuthLayout } from './AuthLayout';
import { EntryPanel } from './EntryPanel';
import { getNextFieldProps } from './getNextFieldProps';
import { useEntryForm } from './useEntryForm';

export function CreateAgencyScreen() {
  const { createAgency } = useAuth();
  const form = useEntryForm({
    schema: newAgencySchema,
    defaultValues: { agencyName: '', fullName: '' },
    enterAgency: createAgency,
  });

  return (
    <AuthLayout
      title="Create an agency"
      intro="You will be its admin, and can invite your bookers and talents afterwards."
    >
      <EntryPanel form={form} submitLabel="Create agency">
        <FormTextField
          control={form.control}
          name="agencyName"
          label="Agency name"
          autoCapitalize="words"
          autoComplete="organization"
          {...getNextFieldProps(form, 'fullName')}
        />
        <FormTextField
          control={form.control}
          name="fullName"
          label="Your name"
          autoCapitalize="words"
          autoComplete="name"
          {...getNextFieldProps(form, 'email')}
        />
      </EntryPanel>
    </AuthLayout>
  );
}
