import { useSnackbar } from '@callboard/ui';
import { useActions } from '../context/agency';

/** Returns `restore(collection, id, message)`, which shows `message` or the reason for a failure. */
export function useRestoreRecord() {
  const { restoreRecord } = useActions();
  const showSnackbar = useSnackbar();
  return (collection, id, message) =>
    restoreRecord(collection, id).then(
      () => showSnackbar(message),
      (error) => showSnackbar(error.message),
    );
}
