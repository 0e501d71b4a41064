import { useMemo } from 'react';
import { useDeletedRecords } from '../../context/agency';

/** Returns `isPersonDeleted(personId)`. A person without a local record is hidden, not deleted. */
export function useIsPersonDeleted() {
  const deletedPeople = useDeletedRecords('people');
  return useMemo(() => {
    const deletedIds = new Set(deletedPeople.map(({ id }) => id));
    return (personId) => deletedIds.has(personId);
  }, [deletedPeople]);
}
