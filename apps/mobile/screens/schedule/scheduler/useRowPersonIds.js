import { PERSON_KINDS } from '@callboard/core/records';
import { useMemo } from 'react';
import { usePeople } from '../../../hooks/useRoster';

/** Returns the Scheduler's rows: the filtered person, or everyone by kind and then by name. */
export function useRowPersonIds(personId) {
  const people = usePeople();
  return useMemo(() => {
    if (personId) return [personId];
    return PERSON_KINDS.flatMap((kind) =>
      people.filter((person) => person.kind === kind).map((person) => person.id),
    );
  }, [people, personId]);
}
