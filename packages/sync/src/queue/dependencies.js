import { getRecordKey, getReferencedRecords } from '@callboard/core/operations';

/** Returns the keys of the records that `operation` edits or names. */
export function getDependencyKeys(operation) {
  const targets = operation.kind === 'create' ? [] : [operation];
  return [...targets, ...getReferencedRecords(operation)].map(getRecordKey);
}

/** Whether the refused `entry` leaves its record nonexistent on the server. */
export function isFailedCreate({ operation, refusal }) {
  return operation.kind === 'create' && refusal.reason !== 'already_exists';
}

/** Groups refused entries so that each failed create is followed by the entries that depend on it. */
export function groupRefusedEntries(refusedEntries) {
  const groups = [];
  const groupsByRecordKey = new Map();
  const sortedEntries = [...refusedEntries].sort(
    (first, second) => first.sequence - second.sequence,
  );
  for (const entry of sortedEntries) {
    const parentKey = getDependencyKeys(entry.operation).find((key) => groupsByRecordKey.has(key));
    const group = groupsByRecordKey.get(parentKey) ?? [];
    if (group.length === 0) groups.push(group);
    group.push(entry);
    if (isFailedCreate(entry)) groupsByRecordKey.set(getRecordKey(entry.operation), group);
  }
  return groups;
}
