import { createMemoryNetwork, createOfflineError } from '../support/memoryNetwork.js';

/** A network with latency, whose `faults` the simulation sets. `getLatency()` gives one way's delay. */
export function createFaultyNetwork(clock, getLatency) {
  const network = createMemoryNetwork();
  const faults = { lostResponseCount: 0, duplicateDelaysMs: [], snapshotDelayMs: 0 };
  let lastSnapshotTime = 0;

  async function crossNetwork() {
    await clock.sleep(getLatency());
    if (!network.isOnline()) throw createOfflineError();
  }

  async function sendRequest(handleRequest) {
    await crossNetwork();
    const response = handleRequest();
    if (faults.duplicateDelaysMs.length > 0) {
      clock.schedule(handleRequest, faults.duplicateDelaysMs.shift());
    }
    await crossNetwork();
    if (faults.lostResponseCount === 0) return response;
    faults.lostResponseCount -= 1;
    throw createOfflineError();
  }

  function sendSnapshot(handleSnapshot) {
    const arrivalTime = clock.now() + getLatency() + faults.snapshotDelayMs;
    lastSnapshotTime = Math.max(lastSnapshotTime, arrivalTime);
    clock.schedule(handleSnapshot, lastSnapshotTime - clock.now());
  }

  return { ...network, faults, sendRequest, sendSnapshot };
}
