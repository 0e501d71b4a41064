import { Image } from 'expo-image';
import { deleteTemporaryFiles } from '../lib/files';
import { discardQueuedUploads, sendDiscardReport } from '../lib/media/discardUploads';
import { createUploadStorage } from '../lib/media/uploadStorage';
import { wipeLocalData } from './agency';

const logFailure = (error) => console.warn('Failed to wipe account data', error);

/** Deletes cached photos and the copies of exported and picked files. Never rejects. */
export function wipeCaches() {
  return Promise.all([Image.clearDiskCache(), deleteTemporaryFiles()]).catch(logFailure);
}

/** With `keepQueue`, unsent edits and photos stay for the same user's next sign-in. Never rejects. */
export async function wipeAccountData(api, { userId, agencyId, keepQueue }) {
  if (!keepQueue) await discardQueuedUploads({ userId, agencyId }).catch(logFailure);
  await wipeLocalData(userId, { keepQueue }).catch(logFailure);
  if (!keepQueue) await createUploadStorage(userId).clear().catch(logFailure);
  await wipeCaches();
  if (!keepQueue) await sendDiscardReport(api, agencyId);
}
