import { encodeRecord, getMediaKeys } from '../records/index.js';
import { buildRecord } from './applyOperation.js';
import { MEDIA_FIELDS } from './mergeRules.js';

/** Returns a Map from each array field that `patch` changes to its `{ add, remove }` elements. */
function getArrayChanges(patch) {
  const changesByField = new Map();
  function appendChange(field, action, element) {
    if (!changesByField.has(field)) changesByField.set(field, { add: [], remove: [] });
    changesByField.get(field)[action].push(element);
  }
  for (const { action, path, value } of patch) {
    if (action === 'add' || action === 'remove') appendChange(path[0], action, value);
    if (path[0] === 'participants' && path.length === 2) {
      appendChange('participantIds', action === 'set' ? 'add' : 'remove', path[1]);
    }
  }
  return changesByField;
}

/** Whether the rules can check `operation`. `record` is the server's version, if the device has one. */
export function canWriteDirectly(operation, record, userId) {
  const { kind, collection, values, patch } = operation;
  // Rules cannot count the existing definitions.
  if (collection === 'fieldDefs' && ['create', 'restore'].includes(kind)) return false;
  // Rules cannot loop over media keys to check their prefixes.
  if (kind === 'create')
    return getMediaKeys(collection, values).length === 0 && !values.coverPhotoKey;
  if (!record || record.shared || record.createdBy !== userId) return false;
  // Deleting or restoring a person also affects the linked account.
  if (kind !== 'update') return collection !== 'people';
  if (patch.some(({ path }) => MEDIA_FIELDS.includes(path[0]))) return false;
  // One update cannot apply both arrayUnion and arrayRemove to a field.
  return [...getArrayChanges(patch).values()].every(
    ({ add, remove }) => add.length === 0 || remove.length === 0,
  );
}

function buildPatchData(patch, sdk) {
  const data = {};
  for (const { action, path, value } of patch) {
    if (action === 'set') data[path.join('.')] = value;
    if (action === 'unset') data[path.join('.')] = sdk.deleteField();
  }
  for (const [field, { add, remove }] of getArrayChanges(patch)) {
    data[field] = add.length > 0 ? sdk.arrayUnion(...add) : sdk.arrayRemove(...remove);
  }
  return data;
}

/**
 * Returns `{ method: 'set' | 'update', data }` for the record's document.
 * `sdk` is `{ serverTimestamp, increment, deleteField, arrayUnion, arrayRemove, toTimestamp }`.
 */
export function buildDirectWrite(operation, { agencyId, userId }, sdk) {
  const { id: operationId, kind, collection, recordId } = operation;
  const now = sdk.serverTimestamp();
  if (kind === 'create') {
    const record = buildRecord(collection, recordId, operation.values, {
      agencyId,
      userId,
      now,
      operationId,
    });
    return { method: 'set', data: encodeRecord(record, sdk.toTimestamp) };
  }
  const changes =
    kind === 'update'
      ? buildPatchData(operation.patch, sdk)
      : { deleted: kind === 'delete', deletedAt: kind === 'delete' ? now : null };
  const metadata = { updatedAt: now, revision: sdk.increment(1), lastOperationId: operationId };
  return { method: 'update', data: encodeRecord({ ...changes, ...metadata }, sdk.toTimestamp) };
}
