/**
 * The device's service adapters for production builds. Replace a null with your vendor's
 * implementation; while it is null, the app says that the feature is not set up.
 * packages/core/src/services/index.js defines the interfaces, and test/contracts checks them.
 */
export const adapters = {
  /** `{ register() }` */
  push: null,
  /** `{ put(key, file), getUrl(key), remove(key) }` */
  media: null,
};
