import { formatCount } from '@callboard/core/text';
import { useConfirm, useSnackbar } from '@callboard/ui';
import { useActions } from '../../context/agency';

const getOperationIds = (entries) => entries.map(({ operation }) => operation.id);

export function useRefusedActions() {
  const { retryOperations, discardOperations } = useActions();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = (error) => showSnackbar(error.message);

  return {
    retryEntries: (entries) => retryOperations(getOperationIds(entries)).catch(showError),

    async discardEntries(entries) {
      const isConfirmed = await confirm({
        title: `Discard ${entries.length === 1 ? 'this change' : formatCount(entries.length, 'change')}?`,
        message: 'What you entered will be removed from this device. This cannot be undone.',
        confirmLabel: 'Discard',
        danger: true,
      });
      if (isConfirmed) await discardOperations(getOperationIds(entries)).catch(showError);
    },
  };
}
