import { sortEventTypes } from '@callboard/core/events';
import { useMemo } from 'react';
import { useRecords } from '../../context/agency';

export function useEventTypes() {
  const eventTypes = useRecords('eventTypes');
  return useMemo(() => sortEventTypes(eventTypes), [eventTypes]);
}
