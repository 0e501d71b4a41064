import { isLastAdmin } from '@callboard/core/accounts';
import { RETENTION_DAYS } from '@callboard/core/records';
import { AppButton, AppText, Callout, ItemRow, Panel, SectionHeading } from '@callboard/ui';
import { useState } from 'react';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { DeleteAccountDialog } from '../../components/DeleteAccountDialog';
import { Screen } from '../../components/Screen';
import { useAccount, useAgency, useIsOnline } from '../../context/agency';
import { useAccounts } from '../../hooks/useAccounts';
import { useUnsentCount } from '../../hooks/useUnsentCount';
import { HandOverSection } from './HandOverSection';

export function DeleteAccountScreen({ navigation }) {
  const account = useAccount();
  const accounts = useAccounts();
  const agency = useAgency();
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  const [deletion, setDeletion] = useState(null);
  const needsSuccessor = isLastAdmin(account, accounts) && !agency.closedAt;

  return (
    <Screen
      title="Delete my account"
      footer={
        !needsSuccessor && (
          <AppButton
            variant="danger"
            label="Delete my account"
            disabled={!isOnline}
            onPress={() => setDeletion({ closesAgency: false })}
          />
        )
      }
    >
      <ConnectionNotice />
      {unsentCount > 0 && (
        <Callout tone="warning">Changes that have not reached the agency yet will be lost.</Callout>
      )}
      {needsSuccessor ? (
        <>
          <Callout title="You are the only admin">
            Hand {agency.name} over to someone else first, or close it.
          </Callout>
          <HandOverSection accounts={accounts} />
          <SectionHeading title="Or close the agency" />
          <Panel>
            <AppText color="textSecondary">
              Your account is deleted and everyone loses access at once. All events, people and
              photos are erased after {RETENTION_DAYS} days.
            </AppText>
            <AppButton
              variant="secondary"
              label="Export everything first"
              onPress={() => navigation.navigate('Export')}
            />
            <AppButton
              variant="danger"
              label="Close agency"
              disabled={!isOnline}
              onPress={() => setDeletion({ closesAgency: true })}
            />
          </Panel>
        </>
      ) : (
        <Panel divided>
          <ItemRow
            icon="key-remove"
            title="Your sign-in is deleted"
            subtitle={`${account.email} will no longer open ${agency.name}.`}
          />
          <ItemRow
            icon="cellphone-remove"
            title="This device is cleared"
            subtitle="The agency’s records and photos are removed from it."
          />
          <ItemRow
            icon="folder-account-outline"
            title="The agency keeps its records"
            subtitle="Your profile and bookings stay. Ask an admin if you want them erased too."
          />
        </Panel>
      )}
      {deletion && (
        <DeleteAccountDialog
          closesAgency={deletion.closesAgency}
          onDismiss={() => setDeletion(null)}
        />
      )}
    </Screen>
  );
}
