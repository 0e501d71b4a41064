import {
  createUploadQueue,
  getUploadTargetError,
  getValuesWithUpload,
} from '@callboard/core/media';
import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { createId } from '../lib/createId';
import { discardUploadFiles, sendDiscardReport } from '../lib/media/discardUploads';
import { createUploadStorage } from '../lib/media/uploadStorage';
import { useAccount, useActions, useIsOnline, useStore, useSyncStatus } from './agency';
import { useServices } from './services';

const UploadContext = createContext(null);

/** Runs the upload queue of the signed-in account. Mounted inside AgencyProvider. */
export function UploadProvider({ userId, agencyId, children }) {
  const { api, media } = useServices();
  const store = useStore();
  const account = useAccount();
  const { updateRecord } = useActions();
  const isReady = useSyncStatus((status) => status.isReady);
  const isOnline = useIsOnline();

  const queue = useMemo(() => {
    const storage = createUploadStorage(userId);
    const { registerUpload } = api.uploads;
    const discardFiles = (mediaKey) => discardUploadFiles({ api, media }, agencyId, mediaKey);
    return {
      ...createUploadQueue({ agencyId, storage, media, createId, registerUpload, discardFiles }),
      discardFiles,
      getThumbnailUri: storage.getThumbnailUri,
    };
  }, [userId, agencyId, api, media]);

  useEffect(() => {
    if (!isReady || !media) return undefined;
    const getTarget = ({ collection, recordId }) => store.getRecord(collection, recordId);
    queue.start({
      getTargetError: (upload) => getUploadTargetError(account, upload, getTarget(upload)),
      attachUpload(upload) {
        const record = getTarget(upload);
        return updateRecord(
          upload.collection,
          record.id,
          record,
          getValuesWithUpload(record, upload),
        );
      },
    });
    return queue.stop;
  }, [queue, isReady, media, store, account, updateRecord]);

  // A refusal can end when its record loads, is restored or loses a photo.
  useEffect(() => {
    function retryAffectedUploads(changes) {
      for (const { id, state, recordId } of queue.getUploads()) {
        if (state === 'refused' && changes.some((change) => change.id === recordId))
          queue.retryUpload(id);
      }
    }
    const unsubscribers = ['people', 'events'].map((collection) =>
      store.subscribe(collection, retryAffectedUploads),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [queue, store]);

  useEffect(() => {
    if (isOnline) queue.retryFailedUploads();
  }, [queue, isOnline]);

  useEffect(() => {
    if (isReady && isOnline) sendDiscardReport(api, agencyId);
  }, [api, agencyId, isReady, isOnline]);

  return <UploadContext value={queue}>{children}</UploadContext>;
}

export function useUploadQueue() {
  return useContext(UploadContext);
}

/** Returns the uploads whose keys have not reached their records yet. */
export function useUploads() {
  const { subscribe, getUploads } = useUploadQueue();
  return useSyncExternalStore(subscribe, getUploads);
}
