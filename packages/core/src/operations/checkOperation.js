import { getFieldDefLimitError } from '../customFields/index.js';
import { can, canEditAllPersonFields, OWN_PROFILE_FIELDS } from '../permissions/index.js';
import {
  getCustomValueError,
  getReplyId,
  hasForeignMediaKey,
  isOnEvent,
  pickWritableValues,
  RECORD_SCHEMAS,
} from '../records/index.js';
import { applyPatch, buildRecord } from './applyOperation.js';
import { UPSERT_COLLECTIONS } from './mergeRules.js';
import { operationSchema } from './operationSchema.js';
import { getAssignedValues, getParentReference } from './references.js';
import { createRefusal } from './refusals.js';

function checkSchema(collection, values) {
  const result = RECORD_SCHEMAS[collection].safeParse(values);
  return result.success ? null : createRefusal('invalid', result.error.issues[0].message);
}

// Only assigned values are checked, so that a removed select option does not block other edits.
function checkCustomValues(operation, fieldDefs) {
  for (const [fieldId, value] of Object.entries(getAssignedValues(operation).custom ?? {})) {
    const fieldDef = fieldDefs.get(fieldId);
    const message = fieldDef && !fieldDef.deleted && getCustomValueError(fieldDef, value);
    if (message) return createRefusal('invalid', message);
  }
  return null;
}

function checkFieldDefCount({ kind, collection, values }, record, fieldDefs) {
  const addsRecord = kind === 'create' || (kind === 'restore' && record.deleted);
  if (collection !== 'fieldDefs' || !addsRecord) return null;
  const message = getFieldDefLimitError(fieldDefs.values(), (values ?? record).target);
  return message ? createRefusal('invalid', message) : null;
}

function checkMediaKeys(collection, record) {
  return hasForeignMediaKey(collection, record) ? createRefusal('invalid') : null;
}

function checkParent(operation, parent) {
  if (!getParentReference(operation)) return null;
  const { collection, recordId, values } = operation;
  if (!parent || parent.deleted) return createRefusal('deleted');
  if (values.parentOwnerId !== parent.createdBy) return createRefusal('invalid');
  if (collection !== 'replies') return null;
  if (recordId !== getReplyId(values.eventId, values.personId)) return createRefusal('invalid');
  return isOnEvent(parent, values.personId) ? null : createRefusal('not_on_event');
}

function checkCreate({ account, operation, record, parent }) {
  const { collection, recordId, values } = operation;
  const schemaRefusal = checkSchema(collection, values);
  if (schemaRefusal) return schemaRefusal;
  const created = buildRecord(collection, recordId, values, {
    agencyId: account.agencyId,
    userId: account.id,
  });
  if (!can(account, 'create', collection, created)) return createRefusal('forbidden');
  if (record && !UPSERT_COLLECTIONS.includes(collection)) return createRefusal('already_exists');
  return checkMediaKeys(collection, created) ?? checkParent(operation, parent);
}

function checkUpdate({ account, operation: { collection, patch }, record }) {
  if (!record) return createRefusal('not_found');
  if (!can(account, 'edit', collection, record)) return createRefusal('forbidden');
  const isLimitedToProfile = collection === 'people' && !canEditAllPersonFields(account, record);
  if (isLimitedToProfile && patch.some(({ path }) => !OWN_PROFILE_FIELDS.includes(path[0]))) {
    return createRefusal('forbidden');
  }
  if (record.deleted) return createRefusal('deleted');
  const changesRemovedEntry = patch.some(
    ({ path }) => path.length === 3 && !Object.hasOwn(record.participants, path[1]),
  );
  if (changesRemovedEntry) return createRefusal('participant_removed');

  const patched = applyPatch(record, patch);
  return (
    checkSchema(collection, pickWritableValues(collection, patched)) ??
    checkMediaKeys(collection, patched)
  );
}

function checkDeletion({ account, operation: { kind, collection }, record }) {
  if (!can(account, 'delete', collection, record)) return createRefusal('forbidden');
  return kind === 'restore' && (!record || record.erased) ? createRefusal('not_found') : null;
}

const CHECKS_BY_KIND = {
  create: checkCreate,
  update: checkUpdate,
  delete: checkDeletion,
  restore: checkDeletion,
};

/**
 * Returns `{ reason, message }` if `account` may not apply `operation` to `record`, else null.
 * `parent` is the record that `getParentReference` names. `fieldDefs` is a Map by id.
 */
export function checkOperation({ account, operation, record, parent, fieldDefs = new Map() }) {
  if (account?.state !== 'active') return createRefusal('account_disabled');
  if (!operationSchema.safeParse(operation).success) return createRefusal('invalid');
  return (
    CHECKS_BY_KIND[operation.kind]({ account, operation, record, parent }) ??
    checkCustomValues(operation, fieldDefs) ??
    checkFieldDefCount(operation, record, fieldDefs)
  );
}
