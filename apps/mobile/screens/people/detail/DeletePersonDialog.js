import { describePersonDeletion } from '@callboard/core/people';
import { AppDialog } from '@callboard/ui';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { usePersonEventCount } from './usePersonEventCount';

export function DeletePersonDialog({ person, onDeleted, onDismiss }) {
  const eventCount = usePersonEventCount(person.id);
  const deleteWithUndo = useDeleteWithUndo();

  async function deletePerson() {
    onDismiss();
    if (await deleteWithUndo('people', person.id, `${person.fullName} deleted`)) onDeleted();
  }

  return (
    <AppDialog
      visible
      title={`Delete ${person.fullName}?`}
      message={eventCount ? describePersonDeletion(person, eventCount) : 'Counting their events…'}
      onDismiss={onDismiss}
      actions={[
        { label: 'Cancel', onPress: onDismiss },
        { label: 'Delete', variant: 'danger', disabled: !eventCount, onPress: deletePerson },
      ]}
    />
  );
}
