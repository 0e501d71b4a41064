import isEqual from 'fast-deep-equal';
import { pickWritableValues } from '../records/index.js';
import { ATOMIC_FIELDS, MAP_FIELDS, SET_FIELDS } from './mergeRules.js';

function diffMap(path, before = {}, after) {
  const removals = Object.keys(before)
    .filter((key) => before[key] !== undefined && after[key] === undefined)
    .map((key) => ({ action: 'unset', path: [...path, key] }));
  const mergesPerField = path.length === 1 && path[0] === 'participants';
  const assignments = Object.entries(after).flatMap(([key, value]) => {
    if (value === undefined || isEqual(before[key], value)) return [];
    if (mergesPerField && before[key]) return diffMap([...path, key], before[key], value);
    return [{ action: 'set', path: [...path, key], value }];
  });
  return [...removals, ...assignments];
}

function diffSet(path, before = [], after) {
  return [
    ...before
      .filter((value) => !after.includes(value))
      .map((value) => ({ action: 'remove', path, value })),
    ...after
      .filter((value) => !before.includes(value))
      .map((value) => ({ action: 'add', path, value })),
  ];
}

/**
 * Lists the changes from `before`, the values that the user started from, to `after`.
 * A field that `after` omits is unchanged.
 */
export function createPatch(collection, before, after) {
  const changedFields = Object.keys(pickWritableValues(collection, after)).filter(
    (field) => !isEqual(before[field], after[field]),
  );
  const atomicFields = ATOMIC_FIELDS[collection] ?? [];
  const changesAtomicField = changedFields.some((field) => atomicFields.includes(field));
  const fields = new Set(changesAtomicField ? [...changedFields, ...atomicFields] : changedFields);

  return [...fields].flatMap((field) => {
    if (MAP_FIELDS.includes(field)) return diffMap([field], before[field], after[field]);
    if (SET_FIELDS.includes(field)) return diffSet([field], before[field], after[field]);
    return [
      {
        action: 'set',
        path: [field],
        value: after[field] === undefined ? before[field] : after[field],
      },
    ];
  });
}
