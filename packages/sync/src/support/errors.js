/** `message` is fit to show to the user, and `reason` is a code. */
export function createSyncError({ reason, message }, cause) {
  return Object.assign(new Error(message, { cause }), { reason });
}

export const OFFLINE = { reason: 'offline', message: 'Needs connection' };

export const STORAGE_FULL = {
  reason: 'storage_full',
  message: 'This device is out of storage. Free some space, then try again.',
};

export const STORAGE_FAILED = {
  reason: 'storage_failed',
  message: 'This could not be saved on your device. Try again.',
};

export const UPDATE_REQUIRED = {
  reason: 'update_required',
  message: 'Update Callboard to keep working with this agency',
};
