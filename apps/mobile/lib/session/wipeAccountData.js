import { Image } from 'expo-image';
import { wipeLocalData } from '../../context/agency';
import { wipeDeviceMedia } from '../media/wipeDeviceMedia';
import { stopNotifications } from '../push/systemNotifications';

const logFailure = (error) => console.warn('Sign-out clean-up failed', error);

/** With `keepQueue`, unsent edits and photos stay for the same user's next sign-in. Never rejects. */
export async function wipeAccountData({ userId, keepQueue }) {
  // Not awaited: invalidating the token needs a connection.
  stopNotifications().catch(logFailure);
  await wipeLocalData(userId, { keepQueue }).catch(logFailure);
  await (keepQueue ? Image.clearDiskCache() : wipeDeviceMedia(userId)).catch(logFailure);
}
