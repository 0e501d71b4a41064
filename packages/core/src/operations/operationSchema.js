import { z } from 'zod';
import { getWritableFields, idSchema, LIMITS, WRITABLE_COLLECTIONS } from '../records/index.js';
import { ATOMIC_FIELDS, IMMUTABLE_FIELDS, MAP_FIELDS, SET_FIELDS } from './mergeRules.js';

function isValidChange(collection, { action, path, value }) {
  const [field] = path;
  if (!getWritableFields(collection).includes(field)) return false;
  if (IMMUTABLE_FIELDS[collection]?.includes(field)) return false;
  if (action !== 'unset' && value === undefined) return false;
  if (field === 'participants' && path.length === 3) return action === 'set';
  if (field === 'participants' && action === 'set' && !value) return false;
  if (MAP_FIELDS.includes(field)) return path.length === 2 && ['set', 'unset'].includes(action);
  if (SET_FIELDS.includes(field)) return path.length === 1 && ['add', 'remove'].includes(action);
  return path.length === 1 && action === 'set';
}

function isValidPatch({ collection, patch }) {
  const atomicFields = ATOMIC_FIELDS[collection] ?? [];
  const isPatched = (field) => patch.some(({ path }) => path[0] === field);
  if (atomicFields.some(isPatched) && !atomicFields.every(isPatched)) return false;
  return patch.every((change) => isValidChange(collection, change));
}

const changeSchema = z.object({
  action: z.enum(['set', 'unset', 'add', 'remove']),
  path: z.array(idSchema).min(1).max(3),
  value: z.unknown().optional(),
});

const targetShape = { id: idSchema, collection: z.enum(WRITABLE_COLLECTIONS), recordId: idSchema };

/** Checks the structure of an operation. `checkOperation` checks its values. */
export const operationSchema = z.discriminatedUnion('kind', [
  z.object({
    ...targetShape,
    kind: z.literal('create'),
    values: z.record(z.string(), z.unknown()),
  }),
  z
    .object({
      ...targetShape,
      kind: z.literal('update'),
      patch: z.array(changeSchema).min(1).max(LIMITS.patchChangeCount),
    })
    .refine(isValidPatch),
  z.object({ ...targetShape, kind: z.enum(['delete', 'restore']) }),
]);
