import { addresses } from '../../support/index.js';
import { startStackDevice } from './stackDevice.js';

export * from '../../support/index.js';

/** Starts a device that has completed its first sync, and closes it when the test ends. */
export async function openSyncedDevice(testContext, user, options) {
  const device = await startStackDevice(addresses, user, options);
  testContext.after(device.close);
  await device.waitUntilIdle();
  return device;
}

export function listRefusals({ engine }) {
  return engine
    .getQueueSummary()
    .refusedGroups.map((group) => group.map(({ refusal }) => refusal.reason));
}
