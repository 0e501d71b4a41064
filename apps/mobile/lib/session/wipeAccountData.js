import { wipeLocalData } from '../../context/agency';
import { wipeDeviceMedia } from '../media/wipeDeviceMedia';

/** With `keepQueue`, unsent edits and photos stay for the same user's next sign-in. Never rejects. */
export async function wipeAccountData({ userId, keepQueue }) {
  try {
    await Promise.all([
      wipeLocalData(userId, { keepQueue }),
      !keepQueue && wipeDeviceMedia(userId),
    ]);
  } catch (error) {
    console.warn(`Failed to wipe the local data of user ${userId}`, error);
  }
}
