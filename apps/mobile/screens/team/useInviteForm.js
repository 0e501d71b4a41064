import { getGrantableDefaults } from '@callboard/core/accounts';
import { inviteAddressSchema } from '@callboard/core/invites';
import { useState } from 'react';
import { useAccount, useActions } from '../../context/agency';
import { useServices } from '../../context/services';
import { useServerForm } from '../../hooks/useServerForm';

export function getPersonAddress(person, channel) {
  return (channel === 'mail' ? person.email : person.phone) ?? '';
}

/** The address form and access of an invite for `person`. `invite` is set once it has been issued. */
export function useInviteForm(person) {
  const { api } = useServices();
  const { waitUntilSynced } = useActions();
  const inviter = useAccount();
  const [editedAccess, setAccess] = useState(null);
  const [invite, setInvite] = useState(null);

  const defaultRole = person.kind === 'staff' && inviter.role !== 'talent' ? 'staff' : 'talent';
  const access = editedAccess ?? {
    role: defaultRole,
    grants: getGrantableDefaults(inviter, defaultRole),
  };
  const defaultChannel = !person.email && person.phone ? 'sms' : 'mail';

  const form = useServerForm({
    schema: inviteAddressSchema,
    defaultValues: { channel: defaultChannel, to: getPersonAddress(person, defaultChannel) },
    async onSubmit(address) {
      // The person may have been added a moment ago.
      await waitUntilSynced('people', person.id);
      const result = await api.accounts.inviteUser({ personId: person.id, ...access, ...address });
      setInvite({ ...result, ...address });
    },
  });

  const isDirty = (form.formState.isDirty || editedAccess !== null) && !invite;
  return { form, access, setAccess, invite, isDirty };
}
