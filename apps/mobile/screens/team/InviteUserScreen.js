import { AppButton, EmptyState } from '@callboard/ui';
import { useState } from 'react';
import { PersonPicker } from '../../components/PersonPicker';
import { Screen } from '../../components/Screen';
import { useCan, useRecord, useStore } from '../../context/agency';
import { AccountStateTag } from './AccountStateTag';
import { InviteForm } from './InviteForm';

export function InviteUserScreen({ navigation, route }) {
  const store = useStore();
  const canInvite = useCan()('create', 'accounts');
  const person = useRecord('people', route.params?.personId);
  const [isPicking, setIsPicking] = useState(!route.params?.personId);

  if (!canInvite) {
    return (
      <Screen title="Invite a user">
        <EmptyState
          icon="lock-outline"
          title="You cannot invite users"
          message="Ask an admin of your agency."
        />
      </Screen>
    );
  }

  function renderAccountState(personId) {
    const { accountState } = store.getRecord('people', personId);
    return accountState ? <AccountStateTag account={{ state: accountState }} /> : null;
  }

  function selectPerson([personId]) {
    setIsPicking(false);
    navigation.setParams({ personId });
  }

  return (
    <>
      {person && !person.deleted ? (
        <InviteForm
          key={person.id}
          person={person}
          onChangePerson={() => setIsPicking(true)}
          onDone={() => navigation.goBack()}
        />
      ) : (
        <Screen title="Invite a user">
          <EmptyState
            icon="account-plus-outline"
            title="Who are you inviting?"
            message="Every account belongs to a person in your agency."
          >
            <AppButton label="Choose a person" onPress={() => setIsPicking(true)} />
          </EmptyState>
        </Screen>
      )}
      <PersonPicker
        visible={isPicking}
        title="Choose a person"
        allowCreate
        renderStatus={renderAccountState}
        onDone={selectPerson}
        onDismiss={() => setIsPicking(false)}
      />
    </>
  );
}
