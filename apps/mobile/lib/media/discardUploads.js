import {
  getUnattachedMediaKeys,
  removeMediaFiles,
  reportDiscardedUploads,
  storeDiscardedUploads,
} from '@callboard/core/media';
import { withTimeout } from '@callboard/core/timeout';
import { readQueuedOperations } from '@callboard/sync';
import { storage } from '../storage';
import { createUploadStorage } from './uploadStorage';

const REPORT_TIMEOUT_MS = 3000;

const logFailure = (error) => console.warn('Failed to report discarded uploads', error);

/** Never rejects. Keys that do not reach the server stay stored for the next call. */
export function sendDiscardReport(api, agencyId) {
  const report = reportDiscardedUploads(storage, agencyId, api.uploads.discardUploads);
  return withTimeout(report, REPORT_TIMEOUT_MS).catch(logFailure);
}

/** Removes the files of a key that no record names. If that fails, the server's purge does. */
export async function discardUploadFiles({ api, media }, agencyId, mediaKey) {
  removeMediaFiles(media, mediaKey);
  await storeDiscardedUploads(storage, [mediaKey]).catch(logFailure);
  await sendDiscardReport(api, agencyId);
}

/**
 * Marks the uploads in both of an account's queues as discarded. It removes no file, because only
 * the server knows whether an unacknowledged operation was applied.
 */
export async function discardQueuedUploads({ userId, agencyId }) {
  // In this order, because an upload leaves its queue after its operation has entered the other.
  const manifests = await createUploadStorage(userId).listManifests();
  const operations = await readQueuedOperations(storage, { userId, agencyId });
  await storeDiscardedUploads(storage, [
    ...manifests.map(({ mediaKey }) => mediaKey),
    ...operations.flatMap((operation) => getUnattachedMediaKeys(operation)),
  ]);
}
