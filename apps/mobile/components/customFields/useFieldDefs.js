import { selectFieldDefs } from '@callboard/core/customFields';
import { useMemo } from 'react';
import { useRecords } from '../../context/agency';

export function useFieldDefs(target) {
  const fieldDefs = useRecords('fieldDefs');
  return useMemo(() => selectFieldDefs(fieldDefs, target), [fieldDefs, target]);
}
