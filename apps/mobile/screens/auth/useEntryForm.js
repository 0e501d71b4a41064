import { signUpSchema } from '@callboard/core/accounts';
import { useState } from 'react';
import { useAuth } from '../../context/auth';
import { useServerForm } from '../../hooks/useServerForm';

const FIELDS_BY_REASON = {
  email_in_use: 'email',
  invalid_email: 'email',
  invite_email_mismatch: 'email',
  weak_password: 'password',
  invite_invalid: 'code',
  invite_expired: 'code',
};

/** A form that enters an agency. Opened while signed out, it also asks for new credentials. */
export function useEntryForm({ schema, defaultValues, enterAgency }) {
  const { user } = useAuth();
  // Fixed at mount: sign-up can succeed and the entry fail, and the fields must then stay correctable.
  const [needsCredentials] = useState(!user);

  const formOptions = needsCredentials
    ? {
        schema: schema.extend(signUpSchema.shape),
        defaultValues: { ...defaultValues, email: '', password: '' },
        onSubmit: ({ email, password, ...values }) => enterAgency(values, { email, password }),
      }
    : { schema, defaultValues, onSubmit: enterAgency };

  return {
    ...useServerForm({ ...formOptions, fieldsByReason: FIELDS_BY_REASON }),
    needsCredentials,
  };
}
