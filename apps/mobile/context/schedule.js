import { createScheduleIndex } from '@callboard/core/schedule';
import isEqual from 'fast-deep-equal/es6';
import { createContext, useContext, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { useClockStore } from '../lib/clockStore';
import { useStore } from './agency';

const ScheduleContext = createContext(null);

export function ScheduleProvider({ children }) {
  const store = useStore();
  const timeZone = useClockStore((clock) => clock.timeZone);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- All-day entries depend on the time zone.
  const index = useMemo(() => createScheduleIndex(store), [store, timeZone]);
  useLayoutEffect(() => index.connect(), [index]);
  return <ScheduleContext value={index}>{children}</ScheduleContext>;
}

/** For event handlers. It does not re-render on changes; use `useScheduleQuery` to render from it. */
export function useScheduleIndex() {
  return useContext(ScheduleContext);
}

function createSnapshotGetter(index, selector) {
  let version = null;
  let result;
  return () => {
    if (version !== index.getVersion()) {
      const nextResult = selector(index);
      if (!isEqual(result, nextResult)) result = nextResult;
      version = index.getVersion();
    }
    return result;
  };
}

/** Returns `selector(index)`, and re-renders only when a change makes the result differ by value. */
export function useScheduleQuery(selector, dependencies) {
  const index = useScheduleIndex();
  const getSnapshot = useMemo(
    () => createSnapshotGetter(index, selector),
    // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- Listed by the caller.
    [index, ...dependencies],
  );
  return useSyncExternalStore(index.subscribe, getSnapshot);
}
