import { randomUUID } from 'node:crypto';
import { connectClientSdk } from '@callboard/dev/stack/client';
import { waitUntil } from '@callboard/dev/stack/waitUntil';
import { createSyncEngine } from '@callboard/sync';
import { setLogLevel } from 'firebase/firestore';
import { createFirebaseTransport } from '../../../apps/mobile/firebase/transport.js';
import { createMemoryStorage } from '../../sync/support/memoryStorage.js';
import { startFaultProxy } from './faultProxy.js';

const SYNC_TIMEOUT_MS = 120_000;

// The SDK logs every cut connection as an error.
setLogLevel('silent');

/**
 * Runs the app's engine and transport in Node, signed in as `user` behind a fault proxy.
 * `wrapTransport` can observe the transport. The caller must `close()` the device.
 */
export async function startStackDevice(stackAddresses, user, options = {}) {
  const {
    roundTripMs,
    storage = createMemoryStorage(),
    wrapTransport = (transport) => transport,
  } = options;
  const proxy = await startFaultProxy(stackAddresses, { roundTripMs });
  const identity = { userId: user.id, agencyId: user.agencyId };
  let client;

  async function startApp() {
    client = await connectClientSdk(proxy.addresses, user);
    device.transport = wrapTransport(createFirebaseTransport(client, identity));
    device.engine = createSyncEngine({
      ...identity,
      storage,
      transport: device.transport,
      createId: randomUUID,
      onError: (error) => device.errors.push(error),
    });
    await device.engine.start();
  }

  async function stopApp() {
    await device.engine.stop();
    await client.close();
  }

  const device = {
    user,
    proxy,
    storage,
    errors: [],
    startApp,
    stopApp,
    goOffline() {
      proxy.cutConnections();
      device.engine.setHasNetwork(false);
    },
    goOnline() {
      proxy.restoreConnections();
      device.engine.setHasNetwork(true);
    },
    getRecord: (collection, id) => device.engine.store.getRecord(collection, id),
    editRecord: (collection, id, values) =>
      device.engine.actions.updateRecord(collection, id, device.getRecord(collection, id), values),
    /** Resolves when the first sync is complete and every queued operation has a result. */
    waitUntilIdle() {
      const isIdle = ({ progress, pendingCount }) => progress === null && pendingCount === 0;
      return waitUntil(() => isIdle(device.engine.getStatus()), { timeoutMs: SYNC_TIMEOUT_MS });
    },
    async close() {
      await stopApp();
      await proxy.close();
    },
  };
  await startApp();
  return device;
}
