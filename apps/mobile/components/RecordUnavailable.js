import { AppButton, EmptyState, LoadingState } from '@callboard/ui';
import { useCan } from '../context/agency';
import { useRestoreRecord } from '../hooks/useRestoreRecord';
import { Screen } from './Screen';

function DeletedState({ noun, collection, record }) {
  const canRestore = useCan()('delete', collection, record);
  const restoreRecord = useRestoreRecord();
  const undoDeletion = () => restoreRecord(collection, record.id, `The ${noun} was restored`);
  return (
    <EmptyState
      icon="trash-can-outline"
      title={`This ${noun} was deleted`}
      message={record.fullName ?? record.name ?? record.title}
    >
      {canRestore && <AppButton label="Restore" icon="restore" onPress={undoDeletion} />}
    </EmptyState>
  );
}

function AbsentState({ noun, status }) {
  if (status === 'loading') return <LoadingState label={`Loading the ${noun}`} />;
  if (status === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Needs connection"
        message={`This ${noun} is not on this device. It opens when you are back online.`}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify-remove-outline"
      title={`This ${noun} was not found`}
      message="It may have been deleted, or you may no longer have access to it."
    />
  );
}

/** The screen for a `useLoadedRecord` result whose `record` is deleted or absent. */
export function RecordUnavailable({ title, collection, record, status }) {
  const noun = title.toLowerCase();
  return (
    <Screen title={title}>
      {record && !record.erased ? (
        <DeletedState noun={noun} collection={collection} record={record} />
      ) : (
        <AbsentState noun={noun} status={status} />
      )}
    </Screen>
  );
}
