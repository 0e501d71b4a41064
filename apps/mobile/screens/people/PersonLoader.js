import { EmptyState, LoadingState } from '@callboard/ui';
import { Screen } from '../../components/Screen';
import { useLoadedRecord } from '../../context/agency';

/** Renders `children(person)`, or a screen that says why the person cannot be shown. */
export function PersonLoader({ personId, children }) {
  const { record: person, status } = useLoadedRecord('people', personId);
  if (person) return children(person);
  return (
    <Screen title="Person">
      {status === 'loading' ? (
        <LoadingState label="Loading person" />
      ) : (
        <EmptyState
          icon="account-question-outline"
          title={status === 'offline' ? 'Needs connection' : 'Person not found'}
          message={
            status === 'offline'
              ? 'This person is not on this device yet.'
              : 'They may have been deleted, or you may not have access to them.'
          }
        />
      )}
    </Screen>
  );
}
