import { AppDialog, useSnackbar } from '@callboard/ui';
import { useActions, useIsOnline } from '../../context/agency';
import { useServices } from '../../context/services';
import { useUploadQueue } from '../../context/uploads';
import { useTask } from '../../hooks/useTask';
import { ConnectionNotice } from '../ConnectionNotice';

export function ErasePersonDialog({ person, onErased, onDismiss }) {
  const { api } = useServices();
  const { waitUntilSynced } = useActions();
  const { getUploads, discardUpload } = useUploadQueue();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();

  const erasure = useTask(async () => {
    await waitUntilSynced('people', person.id);
    await api.people.erasePerson({ personId: person.id });
    const queuedPhotos = getUploads().filter(({ recordId }) => recordId === person.id);
    await Promise.all(queuedPhotos.map(({ id }) => discardUpload(id)));
    showSnackbar(`${person.fullName} erased`);
    onDismiss();
    onErased?.();
  });

  return (
    <AppDialog
      visible
      title={`Erase ${person.fullName} for good?`}
      message="Their details, notes, photos, account, links to events and entries in the notification history are erased now. This cannot be undone."
      notice={<ConnectionNotice />}
      error={isOnline && erasure.error?.message}
      onDismiss={onDismiss}
      actions={[
        { label: 'Cancel', disabled: erasure.isRunning, onPress: onDismiss },
        {
          label: 'Erase',
          variant: 'danger',
          disabled: !isOnline,
          loading: erasure.isRunning,
          onPress: erasure.run,
        },
      ]}
    />
  );
}
