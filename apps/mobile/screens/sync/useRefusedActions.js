import { getUnattachedMediaKeys } from '@callboard/core/media';
import { formatCount } from '@callboard/core/text';
import { useConfirm, useSnackbar } from '@callboard/ui';
import { useAccount, useActions, useStore } from '../../context/agency';
import { useUploadQueue } from '../../context/uploads';

const getOperationIds = (entries) => entries.map(({ operation }) => operation.id);

export function useRefusedActions() {
  const { retryOperations, discardOperations } = useActions();
  const account = useAccount();
  const store = useStore();
  const { discardFiles } = useUploadQueue();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = (error) => showSnackbar(error.message);

  async function discardWithUploads(entries) {
    await discardOperations(getOperationIds(entries));
    const mediaKeys = entries.flatMap(({ operation }) =>
      getUnattachedMediaKeys(operation, store.getRecord(operation.collection, operation.recordId)),
    );
    for (const mediaKey of mediaKeys) discardFiles(mediaKey);
  }

  return {
    canRetry: account?.state === 'active',
    retryEntries: (entries) => retryOperations(getOperationIds(entries)).catch(showError),

    async discardEntries(entries) {
      const isConfirmed = await confirm({
        title: `Discard ${entries.length === 1 ? 'this change' : formatCount(entries.length, 'change')}?`,
        message: 'What you entered will be removed from this device. This cannot be undone.',
        confirmLabel: 'Discard',
        danger: true,
      });
      if (isConfirmed) await discardWithUploads(entries).catch(showError);
    },
  };
}
