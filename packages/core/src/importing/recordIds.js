import fnv1a from '@sindresorhus/fnv1a';

/**
 * The same `identity` gives the same id on every device, so the server refuses a second copy even
 * of a record that this device does not hold.
 */
export function hashRecordId(identity) {
  return `import-${fnv1a(identity, { size: 64 }).toString(36)}`;
}

/** Returns `baseId`, or its first numbered variant that `isTaken` does not reject. */
export function findAvailableId(baseId, isTaken) {
  let id = baseId;
  for (let suffix = 2; isTaken(id); suffix += 1) id = `${baseId}-${suffix}`;
  return id;
}
