import { AppButton, EmptyState, LoadingState, spacing } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { useCan, useSyncStatus } from '../../context/agency';

const TITLES = { talent: 'No talents yet', staff: 'No staff yet', client: 'No clients yet' };

export function PeopleEmptyState({ query, kind, isBelowOwnRow, onAdd, onImport, onSearchAll }) {
  const canCreate = useCan()('create', 'people');
  const { isReady } = useSyncStatus();

  if (!isReady) return <LoadingState label="Loading people" />;
  if (query) {
    return (
      <EmptyState
        icon="account-search-outline"
        title="No one found"
        message={`No name, tag, e-mail or phone number matches “${query}”.`}
        style={styles.position}
      >
        {kind && <AppButton variant="secondary" label="Search everyone" onPress={onSearchAll} />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="account-multiple-outline"
      title={TITLES[kind] ?? (isBelowOwnRow ? 'No one else yet' : 'No people yet')}
      message={
        canCreate
          ? 'Add them one by one, or bring in a spreadsheet or your contacts.'
          : 'People whom you may see will appear here.'
      }
      style={styles.position}
    >
      {canCreate && (
        <>
          <AppButton label="Add a person" onPress={onAdd} />
          <AppButton variant="secondary" label="Import people" onPress={onImport} />
        </>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ position: { marginTop: spacing.xl } });
