import { createSyncEngine } from '@callboard/sync';
import { createMemoryStorage, createMemoryTransport } from '../support/index.js';
import { createFaultyNetwork } from './faultyNetwork.js';

const STORAGE_WRITE_MS = 2;
const START_TIMEOUT_MS = 1000;

/** A device whose storage outlives its app process. `engine` is null while the app is not running. */
export function createSimulatedDevice({
  name,
  account,
  server,
  clock,
  getLatency,
  onEngine,
  onError,
}) {
  const storage = createMemoryStorage();
  const network = createFaultyNetwork(clock, getLatency);
  const generatedIds = [];

  function killApp() {
    device.engine?.stop();
    device.engine = null;
    device.writesUntilKill = Infinity;
  }

  /** Writes one key at a time. The writes of a killed process never happen and never settle. */
  function createProcessStorage(isAlive) {
    const wrapWrite = (write) => async (items) => {
      await clock.sleep(STORAGE_WRITE_MS);
      for (const item of items) {
        if (isAlive() && device.writesUntilKill-- === 0) killApp();
        await (isAlive() ? write([item]) : new Promise(() => {}));
      }
    };
    return {
      ...storage,
      setMany: wrapWrite(storage.setMany),
      removeMany: wrapWrite(storage.removeMany),
    };
  }

  function createId() {
    generatedIds.push(`${name}-${generatedIds.length}`);
    return generatedIds.at(-1);
  }

  async function startApp() {
    if (device.engine) return;
    const identity = { userId: account.id, agencyId: server.agencyId };
    const engine = createSyncEngine({
      ...identity,
      storage: createProcessStorage(() => device.engine === engine),
      transport: createMemoryTransport(server, identity, network),
      clock: { schedule: clock.schedule, now: () => clock.now() + device.clockErrorMs },
      createId,
      onError,
    });
    device.engine = engine;
    let hasStarted = false;
    engine.start().then(() => {
      hasStarted = true;
      onEngine(device, engine);
    });
    await clock.advanceUntil(() => hasStarted, START_TIMEOUT_MS);
  }

  const device = {
    name,
    userId: account.id,
    personId: account.personId,
    storage,
    network,
    generatedIds,
    engine: null,
    writesUntilKill: Infinity,
    clockErrorMs: 0,
    startApp,
    killApp,
  };
  return device;
}
