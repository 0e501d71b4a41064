import { MEDIA_LIMIT_MESSAGES } from '@callboard/core/media';
import { useSnackbar } from '@callboard/ui';
import { useState } from 'react';
import { useUploadQueue } from '../context/uploads';
import { preparePhoto } from '../lib/media/preparePhoto';
import { usePhotoPicker } from './usePhotoPicker';

/** Picks photos and queues them for a record that has room for `remainingCount` more. */
export function useAddPhotos({ collection, recordId, remainingCount }) {
  const pickPhotos = usePhotoPicker();
  const { addUpload } = useUploadQueue();
  const showSnackbar = useSnackbar();
  const [isPreparing, setIsPreparing] = useState(false);

  async function addPhotos(source) {
    const assets = await pickPhotos(source, remainingCount);
    const errorMessages = [];
    let addedCount = 0;
    setIsPreparing(true);
    // One at a time, because a decoded camera photo takes about 50 MB.
    for (const asset of assets) {
      try {
        // Browsers and older Android pickers ignore the selection limit.
        if (addedCount === remainingCount) throw new Error(MEDIA_LIMIT_MESSAGES[collection]);
        await addUpload({ collection, recordId }, await preparePhoto(asset));
        addedCount += 1;
      } catch (error) {
        errorMessages.push(error.message);
      }
    }
    setIsPreparing(false);
    if (errorMessages.length === 0) return;
    showSnackbar(
      assets.length > 1
        ? `Added ${addedCount} of ${assets.length}. ${errorMessages[0]}`
        : errorMessages[0],
    );
  }

  return { addPhotos, isPreparing };
}
