import { listParticipantIds } from '../records/index.js';
import { UPSERT_COLLECTIONS } from './mergeRules.js';

function applyChange(target, { action, path, value }) {
  const [key, ...remainingPath] = path;
  if (remainingPath.length > 0) {
    // A change inside a removed entry must not recreate the entry.
    if (!Object.hasOwn(target, key)) return target;
    return { ...target, [key]: applyChange(target[key], { action, path: remainingPath, value }) };
  }
  const result = { ...target };
  if (action === 'set') result[key] = value;
  if (action === 'unset') delete result[key];
  if (action === 'add') result[key] = [...new Set([...target[key], value])];
  if (action === 'remove') result[key] = target[key].filter((element) => element !== value);
  return result;
}

export function applyPatch(record, patch) {
  const patched = patch.reduce(applyChange, record);
  if (patched.participants === record.participants) return patched;
  return { ...patched, participantIds: listParticipantIds(patched) };
}

/** Adds the metadata and derived fields of a new record to complete `values`. */
export function buildRecord(
  collection,
  recordId,
  values,
  { agencyId, userId, now, operationId = null },
) {
  return {
    ...values,
    ...(collection === 'events' && { participantIds: listParticipantIds(values) }),
    ...(collection === 'people' && { accountState: null }),
    id: recordId,
    agencyId,
    createdBy: userId,
    createdAt: now,
    updatedAt: now,
    revision: 1,
    deleted: false,
    deletedAt: null,
    lastOperationId: operationId,
  };
}

/**
 * Returns the record after `operation`, or `record` itself where the operation has no effect:
 * a repeated create, delete or restore, or a change to a missing or deleted record.
 */
export function applyOperation(record, operation, context) {
  const { id: operationId, kind, collection, recordId } = operation;
  if (kind === 'create' && !record) {
    return buildRecord(collection, recordId, operation.values, { ...context, operationId });
  }
  if (kind === 'create' && !UPSERT_COLLECTIONS.includes(collection)) return record;

  const expectsDeleted = kind === 'restore';
  if (!record || record.deleted !== expectsDeleted) return record;

  const metadata = {
    updatedAt: context.now,
    revision: record.revision + 1,
    lastOperationId: operationId,
  };
  if (kind === 'create') return { ...record, ...operation.values, ...metadata };
  if (kind === 'delete') return { ...record, ...metadata, deleted: true, deletedAt: context.now };
  if (kind === 'restore') return { ...record, ...metadata, deleted: false, deletedAt: null };
  return { ...applyPatch(record, operation.patch), ...metadata };
}
