import { Image } from 'expo-image';
import { createUploadStorage } from './uploadStorage';

/** Deletes the account's queued uploads and every cached photo from this device. */
export async function wipeDeviceMedia(userId) {
  await Promise.all([createUploadStorage(userId).clear(), Image.clearDiskCache()]);
}
