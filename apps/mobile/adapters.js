import { getDevicePushToken } from './lib/push/systemNotifications';

/**
 * The device's service adapters for production builds. Replace a null with your vendor's
 * implementation; while it is null, the app says that the feature is not set up.
 * packages/core/src/services/index.js defines the interfaces, and test/contracts checks them.
 */
export const adapters = {
  /** `{ register() }`. This one yields the device's APNs or FCM token. */
  push: { register: getDevicePushToken },
  /** `{ put(key, file), getUrl(key), remove(key) }` */
  media: null,
};
