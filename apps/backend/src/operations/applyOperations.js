import { idSchema, LIMITS } from '@callboard/core/records';
import { z } from 'zod';
import { parseInput } from '../callables/createCallable.js';
import { createError } from '../callables/errors.js';
import { runTransaction } from '../database/documents.js';
import { readBatchState, writeBatchState } from './batchState.js';
import { planBatch } from './planBatch.js';

// A malformed operation is refused on its own, so that it cannot block the rest of a queue.
const inputSchema = z.object({
  operations: z.array(z.looseObject({ id: idSchema })).max(LIMITS.operationsPerCall),
});

function commitBatch({ agencyId, userId }, operations, refusedCreateKeys) {
  return runTransaction(async (transaction) => {
    const context = { agencyId, userId, now: Date.now() };
    const storedState = await readBatchState(transaction, context, operations);
    const plan = planBatch({ ...storedState, refusedCreateKeys }, operations, context);
    writeBatchState(transaction, context, storedState, plan.state);
    return plan;
  });
}

/** Applies queued operations in order, each at most once. A disabled account still gets results. */
export async function applyOperations({ caller, data }) {
  const { operations } = parseInput(inputSchema, data);
  if (!caller.agencyId) throw createError('no_agency');
  const results = [];
  let refusedCreateKeys = new Set();
  while (results.length < operations.length) {
    const plan = await commitBatch(caller, operations.slice(results.length), refusedCreateKeys);
    results.push(...plan.results);
    refusedCreateKeys = plan.state.refusedCreateKeys;
  }
  return { results };
}
