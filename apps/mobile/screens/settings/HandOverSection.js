import { ROLE_LABELS } from '@callboard/core/permissions';
import {
  AppButton,
  AppText,
  Callout,
  Panel,
  SectionHeading,
  SelectField,
  useSnackbar,
} from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useIsOnline } from '../../context/agency';
import { useServices } from '../../context/services';
import { useTask } from '../../hooks/useTask';

/** Lets the last admin promote one of the other active `accounts`. */
export function HandOverSection({ accounts }) {
  const navigation = useNavigation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const [successorId, setSuccessorId] = useState(null);
  const candidates = accounts.filter(({ role, state }) => state === 'active' && role !== 'admin');
  const successor = candidates.find(({ id }) => id === successorId);

  const handOver = useTask(async () => {
    await api.accounts.updateAccount({ accountId: successor.id, role: 'admin' });
    showSnackbar(`${successor.fullName} is now an admin`);
  });

  return (
    <>
      <SectionHeading title="Hand over" />
      {candidates.length === 0 ? (
        <Panel>
          <AppText color="textSecondary">Nobody else has an active account yet.</AppText>
          <AppButton
            variant="secondary"
            label="Invite a user"
            onPress={() => navigation.navigate('InviteUser')}
          />
        </Panel>
      ) : (
        <Panel>
          <SelectField
            label="New admin"
            hint="They will see and manage everything."
            options={candidates.map(({ id, fullName, role }) => ({
              value: id,
              label: `${fullName} (${ROLE_LABELS[role]})`,
            }))}
            value={successorId}
            onChange={setSuccessorId}
          />
          {handOver.error && <Callout tone="error">{handOver.error.message}</Callout>}
          <AppButton
            label="Make admin"
            disabled={!successor || !isOnline}
            loading={handOver.isRunning}
            onPress={handOver.run}
          />
        </Panel>
      )}
    </>
  );
}
