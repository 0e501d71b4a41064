import { createMediaKey, getThumbnailKey } from '../records/index.js';
import { withTimeout } from '../timeout/index.js';
import { getUploadFileError } from './images.js';

const PUT_TIMEOUT_MS = 120_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
const STORAGE_FULL_MESSAGE =
  'The photo could not be saved on this device. Free some space and try again.';

// `MediaStore.put` reports no progress, so progress advances once for each completed step.
const PROGRESS = { started: 0.1, thumbnailUploaded: 0.35, imageUploaded: 1 };
const WAITING = { state: 'waiting', progress: 0, message: null };

/**
 * Uploads images one at a time and writes each key to its record only after both files are stored.
 *
 * An upload's `state` is 'waiting', 'uploading', 'attaching' (its key is being written), 'failed'
 * (retried with back-off, without limit) or 'refused' (its record cannot take it; kept with a
 * `message` until it is retried or discarded).
 *
 * `storage` is durable and per account: listManifests(), saveUpload(manifest, files),
 * readFiles(id) -> { image, thumbnail } | null, and removeUpload(id).
 *
 * `registerUpload({ collection, mediaKey })` announces the files to the server before they are stored,
 * and `discardFiles(mediaKey)` disposes of those that will not be attached.
 */
export function createUploadQueue({
  agencyId,
  storage,
  media,
  createId,
  registerUpload,
  discardFiles,
}) {
  const listeners = new Set();
  let uploads = [];
  // Null while the queue is stopped.
  let records = null;
  let restoration = null;
  let currentAttempt = Promise.resolve();
  let isDraining = false;
  let retryTimer = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  const findUpload = (id) => uploads.find((upload) => upload.id === id);
  const findByState = (state) => uploads.find((upload) => upload.state === state);

  function setUploads(nextUploads) {
    uploads = nextUploads;
    for (const listener of listeners) listener();
  }

  function updateUpload(id, changes) {
    setUploads(uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function removeUpload(id) {
    setUploads(uploads.filter((upload) => upload.id !== id));
    return storage.removeUpload(id);
  }

  async function restoreUploads() {
    const manifests = await storage.listManifests();
    const restored = manifests
      .filter(({ id }) => !findUpload(id))
      .map((manifest) => ({ ...manifest, ...WAITING }));
    if (restored.length === 0) return;
    setUploads(
      [...uploads, ...restored].sort((first, second) => first.createdAt - second.createdAt),
    );
  }

  async function putFiles({ id, collection, mediaKey, mime }, { image, thumbnail }) {
    const putFile = (key, file) => withTimeout(media.put(key, file), PUT_TIMEOUT_MS);
    await registerUpload({ collection, mediaKey });
    await putFile(getThumbnailKey(mediaKey), { bytes: thumbnail, mime });
    updateUpload(id, { progress: PROGRESS.thumbnailUploaded });
    await putFile(mediaKey, { bytes: image, mime });
  }

  async function processUpload(upload) {
    const refuseUpload = (message) => updateUpload(upload.id, { state: 'refused', message });
    const targetError = records.getTargetError(upload);
    if (targetError) return refuseUpload(targetError);

    updateUpload(upload.id, { state: 'uploading', progress: PROGRESS.started });
    const files = await storage.readFiles(upload.id);
    // Another browser tab has completed or discarded this upload.
    if (!files) return removeUpload(upload.id);
    await putFiles(upload, files);
    if (!findUpload(upload.id)) return undefined;
    // The record can change during a slow upload; the next attempt then reports the refusal.
    if (!records || records.getTargetError(upload)) return updateUpload(upload.id, WAITING);

    updateUpload(upload.id, { state: 'attaching', progress: PROGRESS.imageUploaded });
    try {
      await records.attachUpload(upload);
    } catch (error) {
      return refuseUpload(error.message);
    }
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    return removeUpload(upload.id);
  }

  async function drainQueue() {
    if (isDraining) return;
    isDraining = true;
    clearTimeout(retryTimer);
    while (records && findByState('waiting')) {
      const upload = findByState('waiting');
      currentAttempt = processUpload(upload).catch(() =>
        updateUpload(upload.id, { state: 'failed', progress: 0 }),
      );
      await currentAttempt;
    }
    isDraining = false;
    if (!records || !findByState('failed')) return;
    retryTimer = setTimeout(retryFailedUploads, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function retryFailedUploads() {
    if (!findByState('failed')) return;
    setUploads(
      uploads.map((upload) => (upload.state === 'failed' ? { ...upload, ...WAITING } : upload)),
    );
    drainQueue();
  }

  return {
    getUploads: () => uploads,
    retryFailedUploads,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /**
     * Loads the stored uploads and starts sending them. `getTargetError(upload)` returns a message or
     * null, and `attachUpload(upload)` writes the key to the record.
     */
    async start({ getTargetError, attachUpload }) {
      records = { getTargetError, attachUpload };
      restoration ??= restoreUploads();
      await restoration;
      drainQueue();
    },

    stop() {
      records = null;
      clearTimeout(retryTimer);
    },

    /** Resolves once the upload is durable. `photo` is `{ mime, image, thumbnail }`, with Uint8Array files. */
    async addUpload({ collection, recordId, isCover = false }, { mime, image, thumbnail }) {
      const fileError = getUploadFileError({ bytes: image, mime });
      if (fileError) throw new Error(fileError);
      const createdAt = Date.now();
      const id = `${createdAt.toString(36)}-${createId()}`;
      const mediaKey = createMediaKey({ agencyId, recordId, fileId: id, mime });
      const manifest = {
        id,
        collection,
        recordId,
        mediaKey,
        mime,
        sizeBytes: image.length,
        isCover,
        createdAt,
      };
      try {
        await storage.saveUpload(manifest, { image, thumbnail });
      } catch (cause) {
        throw new Error(STORAGE_FULL_MESSAGE, { cause });
      }
      if (!findUpload(id)) setUploads([...uploads, { ...manifest, ...WAITING }]);
      drainQueue();
    },

    retryUpload(id) {
      if (findUpload(id)?.state !== 'uploading') updateUpload(id, WAITING);
      drainQueue();
    },

    async discardUpload(id) {
      const upload = findUpload(id);
      if (!upload) return;
      setUploads(uploads.filter((other) => other !== upload));
      // Without stored files, another tab has completed the upload and the record names its key.
      const isUnattached = upload.state !== 'attaching' && (await storage.readFiles(id)) !== null;
      await storage.removeUpload(id);
      if (isUnattached) currentAttempt.then(() => discardFiles(upload.mediaKey));
    },
  };
}
