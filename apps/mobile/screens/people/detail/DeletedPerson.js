import { AppButton, EmptyState } from '@callboard/ui';
import { Screen } from '../../../components/Screen';
import { useCan } from '../../../context/agency';
import { useRestoreRecord } from '../../../lib/useRestoreRecord';

export function DeletedPerson({ person }) {
  const canRestore = useCan()('delete', 'people', person) && !person.erased;
  const restoreRecord = useRestoreRecord();
  return (
    <Screen title="Person">
      <EmptyState
        icon="trash-can-outline"
        title={person.erased ? 'This person was erased' : 'This person was deleted'}
        message={canRestore ? 'Restoring them also puts them back on their events.' : undefined}
      >
        {canRestore && (
          <AppButton
            label="Restore"
            onPress={() => restoreRecord('people', person.id, `${person.fullName} restored`)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
