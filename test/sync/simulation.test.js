import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@callboard/core/records';
import fc from 'fast-check';
import { historyArbitrary } from './simulation/histories.js';
import { runHistory } from './simulation/runHistory.js';

const seed = Number(process.env.SYNC_SEED ?? 1);
const numRuns = Number(process.env.SYNC_RUNS ?? 150);

/** Returns the message of the first history that fails on the server that `wrapServer` returns. */
async function findFailure(wrapServer) {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    await runHistory(history, wrapServer);
  });
  const { errorInstance } = await fc.check(property, { seed: 1, numRuns: 300, endOnFailure: true });
  return errorInstance?.message ?? 'No history failed';
}

test('no history of edits and faults loses, repeats or reorders an edit', async (context) => {
  const counts = { applied: 0, refused: 0, interrupted: 0 };
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    for (const { outcome, commitIndexes } of await runHistory(history)) {
      if (outcome === 'interrupted') counts.interrupted += 1;
      if (outcome === 'saved') counts[commitIndexes.length > 0 ? 'applied' : 'refused'] += 1;
    }
  });
  await fc.assert(property, { seed, numRuns });
  context.diagnostic(`SYNC_SEED=${seed} SYNC_RUNS=${numRuns} edits: ${JSON.stringify(counts)}`);
});

test('the simulation detects a server without receipts', async () => {
  const message = await findFailure((server) => ({
    ...server,
    applyOperations(...request) {
      server.clearReceipts();
      return server.applyOperations(...request);
    },
  }));
  assert.match(message, /^Applied (twice|but listed as refused)/);
});

test('the simulation detects a cursor without overlap', async () => {
  const message = await findFailure((server) => ({
    ...server,
    runQuery({ range, ...query }) {
      const isDelta = range?.field === 'updatedAt';
      return server.runQuery({
        ...query,
        range: isDelta ? { ...range, from: range.from + 5 * MINUTE_MS } : range,
      });
    },
  }));
  assert.match(message, /^Wrong record/);
});

function createStep(type, fields) {
  return { type, deviceIndex: 0, recordIndex: 0, variant: 0, pauseMs: 0, ...fields };
}

const STEPS_BY_ACKNOWLEDGEMENT_TIME = {
  after: [
    createStep('editTitle'),
    createStep('restartApp'),
    createStep('deleteRecord', { deviceIndex: 1, pauseMs: 20_000 }),
    createStep('stayAwayForWeeks'),
  ],
  before: [
    createStep('delaySnapshots', { variant: 1 }),
    createStep('editTitle'),
    createStep('deleteRecord'),
    createStep('createEvent'),
    createStep('restartApp'),
    createStep('stayAwayForWeeks', { deviceIndex: 1 }),
    createStep('replyToEvent'),
  ],
};

for (const [time, steps] of Object.entries(STEPS_BY_ACKNOWLEDGEMENT_TIME)) {
  test(`an acknowledgement ${time} the device learns of a purge does not revive the record`, () => {
    const history = { profiles: ['booker', 'booker'], steps, latenciesMs: [1], commitLagsMs: [0] };
    return assert.doesNotReject(runHistory(history));
  });
}
