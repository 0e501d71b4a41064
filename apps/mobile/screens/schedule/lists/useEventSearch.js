import { createEventSearch } from '@callboard/core/schedule';
import { useEffect, useMemo } from 'react';
import { useScheduleIndex } from '../../../context/schedule';

const DAYS_PER_BATCH = 15;

/** Returns a search whose cache fills in small batches while the user starts typing. */
export function useEventSearch() {
  const index = useScheduleIndex();
  const search = useMemo(() => createEventSearch(index), [index]);

  useEffect(() => {
    let timer = setTimeout(warmNextBatch);
    function warmNextBatch() {
      if (search.warmCache(DAYS_PER_BATCH)) timer = setTimeout(warmNextBatch);
    }
    return () => clearTimeout(timer);
  }, [search]);

  return search;
}
