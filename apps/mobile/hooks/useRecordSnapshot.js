import { useState } from 'react';
import { useLoadedRecord } from '../context/agency';

/**
 * `useLoadedRecord` for a form, plus `snapshot`: the first live version of the record. It never
 * changes, so the form stays open if the record is then edited or deleted elsewhere.
 */
export function useRecordSnapshot(collection, id) {
  const { record, status } = useLoadedRecord(collection, id);
  const [snapshot, setSnapshot] = useState();
  if (!snapshot && record && !record.deleted) setSnapshot(record);
  return { snapshot, record, status };
}
