import {
  applyOperation,
  checkOperation,
  createRefusal,
  getParentReference,
  getRecordKey,
  getReferencedRecords,
  operationSchema,
} from '@callboard/core/operations';
import { affectsAccount, checkLinkedAccount, updateLinkedAccount } from './linkedAccount.js';

// Firestore rejects a commit over 10 MiB, index entries included.
const MAX_BATCH_BYTES = 3 * 1024 * 1024;

function getFieldDefs(records) {
  return new Map(
    [...records]
      .filter(([key, record]) => record && key.startsWith('fieldDefs/'))
      .map(([, fieldDef]) => [fieldDef.id, fieldDef]),
  );
}

function checkDependencies({ refusedCreateKeys }, operation) {
  const dependencies = getReferencedRecords(operation);
  if (operation.kind !== 'create') dependencies.push(operation);
  const isBlocked = dependencies.some((reference) =>
    refusedCreateKeys.has(getRecordKey(reference)),
  );
  return isBlocked ? createRefusal('dependency_refused') : null;
}

function findRefusal(state, operation, { userId }) {
  const { accounts, records } = state;
  const account = accounts.get(userId);
  if (account?.state !== 'active') return createRefusal('account_disabled');
  const parentReference = getParentReference(operation);
  return (
    checkDependencies(state, operation) ??
    checkOperation({
      account,
      operation,
      record: records.get(getRecordKey(operation)),
      parent: parentReference && records.get(getRecordKey(parentReference)),
      fieldDefs: getFieldDefs(records),
    }) ??
    (affectsAccount(operation) ? checkLinkedAccount(accounts, account, operation) : null)
  );
}

function applyToState({ accounts, records }, operation, context) {
  const previous = records.get(getRecordKey(operation));
  let record = applyOperation(previous, operation, context);
  if (affectsAccount(operation) && record !== previous) {
    const accountState = updateLinkedAccount(accounts, accounts.get(context.userId), record);
    record = { ...record, accountState };
  }
  records.set(getRecordKey(operation), record);
}

/**
 * Applies `operation` to `state` unless it has a receipt. Returns its refusal, or null.
 * A refusal also gets a receipt, so that a delayed duplicate is not applied once the cause is gone.
 */
function planOperation(state, operation, context) {
  if (!operationSchema.safeParse(operation).success) return createRefusal('invalid');
  const { id, collection, recordId } = operation;
  const receipt = state.receipts.get(id);
  if (receipt) return receipt.refusal ?? null;
  // A deleted account never returns, and a receipt would outlive it.
  if (!state.accounts.has(context.userId)) return createRefusal('account_disabled');

  const refusal = findRefusal(state, operation, context);
  if (!refusal) applyToState(state, operation, context);
  state.receipts.set(id, { collection, recordId, ...(refusal && { refusal }) });
  return refusal;
}

/**
 * Applies `operations` in order to a copy of `storedState`, and returns `{ state, results }`.
 * Stops early, with fewer results than operations, when one commit could hold no more.
 */
export function planBatch(storedState, operations, context) {
  const state = {
    accounts: new Map(storedState.accounts),
    receipts: new Map(storedState.receipts),
    records: new Map(storedState.records),
    refusedCreateKeys: new Set(storedState.refusedCreateKeys),
  };
  const results = [];
  let byteCount = 0;
  for (const operation of operations) {
    const refusal = planOperation(state, operation, context);
    if (refusal) {
      const leavesRecordMissing =
        operation.kind === 'create' && refusal.reason !== 'already_exists';
      if (leavesRecordMissing) state.refusedCreateKeys.add(getRecordKey(operation));
      results.push({ operationId: operation.id, status: 'refused', ...refusal });
      continue;
    }
    state.refusedCreateKeys.delete(getRecordKey(operation));
    const record = state.records.get(getRecordKey(operation));
    results.push({ operationId: operation.id, status: 'applied', revision: record?.revision ?? 0 });
    byteCount += Buffer.byteLength(JSON.stringify(record ?? null));
    if (byteCount > MAX_BATCH_BYTES) break;
  }
  return { state, results };
}
