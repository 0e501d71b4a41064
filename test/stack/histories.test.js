import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { ACCESS_PROFILES } from '../sync/simulation/accessProfiles.js';
import { checkDeviceRecords } from '../sync/simulation/checks.js';
import { EDIT_STEPS, saveIntent } from '../sync/simulation/editSteps.js';
import { stepArbitrary } from '../sync/simulation/histories.js';
import { MODEL_COLLECTIONS } from '../sync/simulation/model.js';
import { createMemoryStorage } from '../sync/support/index.js';
import { createTestAgency, openSyncedDevice, waitUntil } from './support/index.js';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const STEP_COUNT = 150;
const STEP_PAUSE_MS = 100;

const FAULT_STEPS = {
  goOffline: ({ device }) => device.goOffline(),
  goOnline: ({ device }) => device.goOnline(),
  delaySnapshots: ({ device, variant }) => device.proxy.setRoundTrip(variant * 5),
  async restartApp({ device }) {
    device.proxy.cutConnections();
    await device.stopApp();
    device.proxy.restoreConnections();
    await device.startApp();
  },
  async loseAcknowledgement(step) {
    step.device.proxy.dropResponses();
    await runEditStep({ ...step, type: 'editTitle' });
    await sleep(5 * STEP_PAUSE_MS);
    step.device.goOffline();
    step.device.goOnline();
  },
  async changeGrants({ agency, device: { user }, profile }) {
    if (user.id === agency.admin.id || profile === 'admin') return;
    await agency.ref.collection('accounts').doc(user.id).update(ACCESS_PROFILES[profile]);
  },
};

async function runEditStep({ device: { engine, user }, accountPersonIds, ...step }) {
  const intent = EDIT_STEPS[step.type]?.({
    ...step,
    store: engine.store,
    personId: user.personId,
    now: Date.now(),
  });
  // Deleting such a person disables the sign-in that a restarted test device needs.
  if (!intent || (intent.kind === 'delete' && accountPersonIds.includes(intent.recordId))) return;
  await saveIntent(engine, intent).catch((error) => assert.ok(error.reason, error));
}

/** Returns a storage that adds the id of each queued operation to `operationIds`. */
function createRecordingStorage(operationIds) {
  const storage = createMemoryStorage();
  function setMany(entries) {
    for (const [key] of entries.filter(([entryKey]) => entryKey.includes('/queue/'))) {
      operationIds.add(key.split('/').at(-1));
    }
    return storage.setMany(entries);
  }
  return { ...storage, setMany, operationIds };
}

async function checkRecordsAgainstServer(agency, { user, engine }) {
  const lists = {};
  for (const collection of [...MODEL_COLLECTIONS, 'accounts'])
    lists[collection] = await agency.listRecords(collection);
  const server = {
    listRecords: (collection) => lists[collection],
    getRecord: (collection, id) => lists[collection].find((record) => record.id === id),
  };
  checkDeviceRecords(
    { server, clock: Date },
    { name: user.fullName, userId: user.id, personId: user.personId, engine },
  );
  return true;
}

test(`four devices converge after a random history with cuts and delays (seed ${SEED})`, async (context) => {
  const agency = await createTestAgency();
  const users = [agency.admin];
  for (const profile of ['booker', 'ownRecords', 'talent']) {
    users.push(await agency.addUser({ ...ACCESS_PROFILES[profile], fullName: profile }));
  }
  for (const { id } of users.slice(0, 3))
    await agency.addEvent({ people: users }, { createdBy: id });
  const devices = await Promise.all(
    users.map((user) =>
      openSyncedDevice(context, user, { storage: createRecordingStorage(new Set()) }),
    ),
  );
  const accountPersonIds = users.map(({ personId }) => personId);

  for (const [index, step] of fc
    .sample(stepArbitrary, { seed: SEED, numRuns: STEP_COUNT })
    .entries()) {
    const device = devices[step.deviceIndex % devices.length];
    await (FAULT_STEPS[step.type] ?? runEditStep)({
      ...step,
      agency,
      device,
      accountPersonIds,
      token: `step${index}`,
    });
    await sleep(STEP_PAUSE_MS);
  }
  for (const device of devices) device.goOnline();
  await Promise.all(devices.map((device) => device.waitUntilIdle()));

  for (const device of devices) {
    const receipts = await agency.ref.collection(`accounts/${device.user.id}/ops`).get();
    const appliedIds = receipts.docs
      .filter((receipt) => !receipt.get('refusal'))
      .map(({ id }) => id);
    const refusedIds = device.engine
      .getQueueSummary()
      .refusedGroups.flat()
      .map(({ operation }) => operation.id);
    context.diagnostic(
      `${device.user.fullName}: ${appliedIds.length} applied, ${refusedIds.length} refused`,
    );
    assert.deepEqual(
      [...appliedIds, ...refusedIds].sort(),
      [...device.storage.operationIds].sort(),
    );
    // After a timeout, the last check reports the record that differs.
    const checkRecords = () => checkRecordsAgainstServer(agency, device);
    await waitUntil(() => checkRecords().catch(() => false), { timeoutMs: 90_000 }).catch(
      checkRecords,
    );
  }
});
