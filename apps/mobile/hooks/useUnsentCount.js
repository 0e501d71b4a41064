import { useSyncStatus } from '../context/agency';
import { useUploads } from '../context/uploads';

/** The number of edits and photos that exist only on this device. */
export function useUnsentCount() {
  const editCount = useSyncStatus((status) => status.pendingCount + status.refusedCount);
  return editCount + useUploads().length;
}
