import { LIMITS } from '../records/index.js';

export const FIELD_TYPE_LABELS = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  select: 'Select',
  bool: 'Yes or no',
};

export const FIELD_TARGET_LABELS = { event: 'Events', person: 'People' };

/** Returns the live definitions of `target` in display order. `fieldDefs` is any iterable. */
export function selectFieldDefs(fieldDefs, target) {
  return [...fieldDefs]
    .filter((fieldDef) => fieldDef.target === target && !fieldDef.deleted)
    .sort((first, second) => first.order - second.order || (first.id < second.id ? -1 : 1));
}

/** Returns the message if `target` has no room for another definition, or null. */
export function getFieldDefLimitError(fieldDefs, target) {
  if (selectFieldDefs(fieldDefs, target).length < LIMITS.fieldDefCount) return null;
  return `${FIELD_TARGET_LABELS[target]} can have at most ${LIMITS.fieldDefCount} custom fields`;
}
