import { useSnackbar } from '@callboard/ui';
import { useActions } from '../context/agency';
import { useRestoreRecord } from './useRestoreRecord';

/**
 * Returns `deleteWithUndo(collection, id, message)`, which shows `message` with an Undo action.
 * It resolves to false after showing the reason if the record could not be deleted.
 */
export function useDeleteWithUndo() {
  const { deleteRecord } = useActions();
  const restoreRecord = useRestoreRecord();
  const showSnackbar = useSnackbar();

  return async function deleteWithUndo(collection, id, message) {
    try {
      await deleteRecord(collection, id);
    } catch (error) {
      showSnackbar(error.message);
      return false;
    }
    showSnackbar(message, {
      actionLabel: 'Undo',
      onAction: () => restoreRecord(collection, id, 'Restored'),
    });
    return true;
  };
}
