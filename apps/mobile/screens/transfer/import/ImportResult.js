import { formatCount } from '@callboard/core/text';
import { AppButton, Callout, EmptyState } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { useSyncStatus } from '../../../context/agency';
import { formatRecordCount } from './formatRecordCount';

function SyncNotice() {
  const navigation = useNavigation();
  const { isOnline, pendingCount, refusedCount } = useSyncStatus();
  if (refusedCount > 0) {
    return (
      <Callout tone="error" actionLabel="Review" onAction={() => navigation.navigate('Sync')}>
        {formatCount(refusedCount, 'change')} could not be saved.
      </Callout>
    );
  }
  // Offline, the banner already counts what is waiting.
  if (pendingCount === 0 || !isOnline) return null;
  return (
    <Callout icon="cloud-upload-outline">
      Sending to your team, {pendingCount.toLocaleString('en')} to go. You can carry on working.
    </Callout>
  );
}

export function ImportResult({ result, onChooseFile }) {
  const navigation = useNavigation();
  const { collection, newRecords, duplicates, problems } = result;
  const errorCount = problems.filter(({ severity }) => severity === 'error').length;
  const sentences = [
    duplicates.length > 0 && `${formatCount(duplicates.length, 'was', 'were')} already here.`,
    errorCount > 0 && `${formatCount(errorCount, 'was', 'were')} left out.`,
    'Nobody was notified.',
  ];
  const isPeople = collection === 'people';

  return (
    <>
      <EmptyState
        icon="check-circle-outline"
        title={`${formatRecordCount(collection, newRecords.length)} added`}
        message={sentences.filter(Boolean).join(' ')}
      >
        <AppButton
          label={isPeople ? 'View people' : 'View schedule'}
          onPress={() => navigation.navigate(isPeople ? 'People' : 'Home')}
        />
        <AppButton variant="secondary" label="Import another file" onPress={onChooseFile} />
      </EmptyState>
      <SyncNotice />
    </>
  );
}
