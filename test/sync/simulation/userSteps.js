import assert from 'node:assert/strict';
import { DAY_MS } from '@callboard/core/records';
import { EDIT_STEPS, saveIntent } from './editSteps.js';

const ACTION_TIMEOUT_MS = 5000;

/** Advances the clock until `action` settles or the app is killed, and returns the outcome. */
async function awaitAction({ clock, device }, action) {
  let outcome = null;
  action.then(
    () => (outcome = 'saved'),
    (error) => (outcome = error.reason ? 'rejected' : error),
  );
  await clock.advanceUntil(() => outcome !== null || !device.engine, ACTION_TIMEOUT_MS);
  if (outcome instanceof Error) throw outcome;
  assert.ok(outcome || !device.engine, `An action on ${device.name} waited for more than storage`);
  return outcome ?? 'interrupted';
}

function includesToken({ kind, values, mutate }, record, token) {
  const draft = structuredClone(kind === 'create' ? values : record);
  mutate?.(draft);
  return JSON.stringify(draft).includes(`"${token}"`);
}

async function runEditStep(step) {
  const { type, clock, device, ledger, token } = step;
  const { engine, personId, generatedIds } = device;
  const intent = EDIT_STEPS[type]({ ...step, store: engine.store, personId, now: clock.now() });
  if (!intent) return;
  const hasText = includesToken(
    intent,
    engine.store.getRecord(intent.collection, intent.recordId),
    token,
  );
  const firstIdIndex = generatedIds.length;
  const save = ledger.recordSave({ device, intent, token, hasText });
  save.outcome = await awaitAction(step, saveIntent(engine, intent));
  ledger.recordOperationIds(save, generatedIds.slice(firstIdIndex));
}

function pickRefusedIds({ device, recordIndex }) {
  const { refusedGroups } = device.engine.getQueueSummary();
  const group = refusedGroups[recordIndex % refusedGroups.length] ?? [];
  return group.map(({ operation }) => operation.id);
}

export const USER_STEPS = {
  ...Object.fromEntries(Object.keys(EDIT_STEPS).map((type) => [type, runEditStep])),

  async retryRefused(step) {
    const operationIds = pickRefusedIds(step);
    for (const save of operationIds.map(step.ledger.getSave)) {
      save.order = step.ledger.getNextOrder();
      // A Discard that was interrupted leaves the entry listed.
      save.isDiscarded = false;
    }
    await awaitAction(step, step.device.engine.actions.retryOperations(operationIds));
  },

  async discardRefused(step) {
    const operationIds = pickRefusedIds(step);
    for (const id of operationIds) step.ledger.getSave(id).isDiscarded = true;
    await awaitAction(step, step.device.engine.actions.discardOperations(operationIds));
  },

  loadOlderMonths({ device, clock }) {
    device.engine.actions.loadEventRange(clock.now() - 200 * DAY_MS, clock.now()).catch(() => {});
  },
};
