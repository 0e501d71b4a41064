import { selectEventChildren, selectInterval, selectRecord } from '@callboard/sync';
import { useEffect, useMemo } from 'react';
import { useEngine, useEngineValue } from './engineContext';
import { useRecord, useRecords } from './recordHooks';

/** Loads the records that `selectors` name. Returns 'ready', 'loading' or 'offline'. */
function useLoadStatus(selectors) {
  const engine = useEngine();
  const status = useEngineValue(() => engine.getLoadStatus(selectors));
  useEffect(() => {
    // The load rejects only when `status` becomes 'offline'.
    if (status === 'loading') engine.loadRecords(selectors).catch(() => {});
  }, [engine, selectors, status]);
  return status;
}

/** Loads the events, replies and book-outs of an interval that reaches before the offline copy. */
export function useEventRange(startMs, endMs) {
  return useLoadStatus(useMemo(() => selectInterval(startMs, endMs), [startMs, endMs]));
}

/** With status 'ready' and no `record`, the record does not exist or the account cannot view it. */
export function useLoadedRecord(collection, id) {
  const record = useRecord(collection, id);
  const needsLoad = Boolean(id) && !record;
  const selectors = useMemo(
    () => (needsLoad ? [selectRecord(collection, id)] : []),
    [collection, id, needsLoad],
  );
  return { record, status: useLoadStatus(selectors) };
}

/** Returns the array of an event's replies or notification logs, older ones included. */
export function useEventChildren(collection, eventId) {
  const event = useRecord('events', eventId);
  const windowStart = useEngineValue((engine) => engine.getWindowStart());
  const needsLoad = Boolean(event) && Math.min(event.createdAt, event.start) < windowStart;
  useLoadStatus(
    useMemo(
      () => (needsLoad ? [selectEventChildren(collection, eventId)] : []),
      [collection, eventId, needsLoad],
    ),
  );
  const records = useRecords(collection);
  return useMemo(() => records.filter((record) => record.eventId === eventId), [records, eventId]);
}
