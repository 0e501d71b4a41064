import { stopNotifications } from './systemNotifications';

// iOS unregisters on the device, so it needs no connection and no retry.

/** Stops the pushes of the account that last used this device. Never rejects. */
export function revokePushToken() {
  return stopNotifications().catch((error) => console.warn('Push token revocation failed', error));
}

export async function cancelPushTokenRevocation() {}
