import {
  AppButton,
  Callout,
  FormChoiceChips,
  FormTextField,
  Panel,
  SectionHeading,
} from '@callboard/ui';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { EmailField } from '../../components/CredentialFields';
import { PersonRow } from '../../components/PersonRow';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../context/agency';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { GrantsEditor } from './GrantsEditor';
import { InviteCodeDialog } from './InviteCodeDialog';
import { RolePanel } from './RolePanel';
import { getPersonAddress, useInviteForm } from './useInviteForm';

const CHANNEL_OPTIONS = [
  { value: 'mail', label: 'By e-mail', icon: 'email-outline' },
  { value: 'sms', label: 'By SMS', icon: 'message-outline' },
];

export function InviteForm({ person, onChangePerson, onDone }) {
  const isOnline = useIsOnline();
  const { form, access, setAccess, invite, isDirty } = useInviteForm(person);
  const channel = useWatch({ control: form.control, name: 'channel' });
  const [showsGrants, setShowsGrants] = useState(false);
  useLeaveGuard(isDirty);

  const hasAccount = ['active', 'disabled'].includes(person.accountState) && !invite;
  const addressProps = { control: form.control, name: 'to', autoComplete: 'off' };

  return (
    <Screen
      title="Invite a user"
      error={form.formError}
      footer={
        <AppButton
          label="Send invite"
          disabled={!isOnline || hasAccount}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ConnectionNotice />
      <Panel divided>
        <PersonRow person={person} onPress={onChangePerson} />
      </Panel>
      {hasAccount && <Callout tone="warning">{person.fullName} already has an account.</Callout>}

      <SectionHeading title="Send the code" />
      <Panel>
        <FormChoiceChips
          control={form.control}
          name="channel"
          label="Send the code"
          options={CHANNEL_OPTIONS}
          onValueChange={(nextChannel) =>
            form.resetField('to', { defaultValue: getPersonAddress(person, nextChannel) })
          }
        />
        {channel === 'mail' ? (
          <EmailField {...addressProps} />
        ) : (
          <FormTextField label="Mobile number" inputMode="tel" {...addressProps} />
        )}
      </Panel>

      <RolePanel access={access} onChange={setAccess} />
      {showsGrants && <GrantsEditor access={access} onChange={setAccess} />}
      {!showsGrants && access.role !== 'admin' && (
        <AppButton
          variant="text"
          icon="tune-variant"
          label="Adjust permissions"
          onPress={() => setShowsGrants(true)}
        />
      )}
      {invite && <InviteCodeDialog invite={invite} onDone={onDone} />}
    </Screen>
  );
}
