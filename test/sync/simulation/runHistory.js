import assert from 'node:assert/strict';
import { createParticipant, DAY_MS, HOUR_MS, MINUTE_MS } from '@callboard/core/records';
import { createMemoryServer } from '../support/index.js';
import { createVirtualClock } from '../support/virtualClock.js';
import { ACCESS_PROFILES } from './accessProfiles.js';
import {
  checkDeviceRecords,
  checkExactlyOnce,
  checkOrder,
  checkServerRecords,
  watchForFlicker,
} from './checks.js';
import { FAULT_STEPS } from './faultSteps.js';
import { createLedger } from './ledger.js';
import { MODEL_COLLECTIONS } from './model.js';
import { createSimulatedDevice } from './simulatedDevice.js';
import { USER_STEPS } from './userSteps.js';

const START_TIME = Date.UTC(2027, 2, 10, 9);
const HEALING_MS = 3 * MINUTE_MS;
const STEPS = { ...USER_STEPS, ...FAULT_STEPS };

function createCycle(values) {
  let index = 0;
  return () => values[index++ % values.length];
}

function seedEvents(server, accounts) {
  const participants = Object.fromEntries(
    accounts.map(({ personId }) => [personId, createParticipant('talent')]),
  );
  [1, 50, -100].forEach((dayOffset, index) => {
    const start = START_TIME + dayOffset * DAY_MS;
    const values = {
      title: `Seed ${index}`,
      typeId: 'shoot',
      start,
      end: start + HOUR_MS,
      participants,
    };
    server.addRecord('events', values, { createdBy: accounts[index].id });
  });
}

function createSimulation({ profiles, latenciesMs, commitLagsMs }, wrapServer) {
  const clock = createVirtualClock(START_TIME);
  const getLatency = createCycle(latenciesMs);
  const getCommitLag = createCycle(commitLagsMs);
  const ledger = createLedger();
  const server = createMemoryServer({
    getTime: clock.now,
    // A server timestamp is the time of the request, which precedes the commit.
    getWriteTime: () => clock.now() - getCommitLag(),
    scheduleTrigger: (runTrigger) => clock.schedule(runTrigger, 10 * getLatency()),
  });
  const accounts = ['admin', ...profiles].map((profile) =>
    server.addUser(ACCESS_PROFILES[profile]),
  );
  seedEvents(server, accounts);
  clock.skipBy(HOUR_MS);

  const deviceOptions = {
    server: wrapServer(ledger.observeServer(server)),
    clock,
    getLatency,
    onEngine: (device, engine) => watchForFlicker(ledger, device, engine),
    onError: (error) => error.reason === 'storage_full' || ledger.failures.push(error.stack),
  };
  const devices = accounts.map((account, index) =>
    createSimulatedDevice({ ...deviceOptions, name: `device${index}`, account }),
  );
  return {
    clock,
    server,
    ledger,
    devices,
    initialRecords: MODEL_COLLECTIONS.flatMap(server.listRecords),
  };
}

async function healDevices({ clock, devices }) {
  for (const device of devices) {
    device.writesUntilKill = Infinity;
    device.storage.capacity = Infinity;
    Object.assign(device.network.faults, { lostResponseCount: 0, snapshotDelayMs: 0 });
    device.network.setOnline(true);
    await device.startApp();
  }
  await clock.advanceBy(HEALING_MS);
}

/** A start repairs evicted shards. After it, the stored copy alone must hold everything. */
async function checkStoredCopies(simulation) {
  for (const device of simulation.devices) device.killApp();
  await healDevices(simulation);
  for (const device of simulation.devices) {
    device.killApp();
    device.network.setOnline(false);
    await device.startApp();
    checkDeviceRecords(simulation, device);
  }
  checkExactlyOnce(simulation);
}

/** Plays `history`, heals all faults, checks the result and returns the saves that were made. */
export async function runHistory(history, wrapServer = (server) => server) {
  const simulation = createSimulation(history, wrapServer);
  const { clock, devices, ledger } = simulation;
  for (const device of devices) await device.startApp();
  await clock.advanceBy(1500);

  for (const [index, step] of history.steps.entries()) {
    const device = devices[step.deviceIndex % devices.length];
    await device.startApp();
    await STEPS[step.type]({ ...simulation, ...step, device, token: `step${index}` });
    await clock.advanceBy(step.pauseMs);
  }

  await healDevices(simulation);
  checkExactlyOnce(simulation);
  checkOrder(simulation);
  checkServerRecords(simulation);
  for (const device of devices) checkDeviceRecords(simulation, device);
  await checkStoredCopies(simulation);
  assert.deepEqual(ledger.failures, []);
  return ledger.saves;
}
