export function getRecordKey({ collection, recordId }) {
  return `${collection}/${recordId}`;
}

/** Returns the values that `operation` assigns, with map fields holding only the assigned entries. */
export function getAssignedValues(operation) {
  if (operation.kind === 'create') return operation.values;
  const values = {};
  for (const { action, path, value } of operation.patch ?? []) {
    if (action !== 'set') continue;
    const [field, key] = path;
    if (path.length === 1) values[field] = value;
    if (path.length === 2) (values[field] ??= {})[key] = value;
  }
  return values;
}

/** Lists `{ collection, recordId }` for each other record that `operation` names. */
export function getReferencedRecords(operation) {
  const values = getAssignedValues(operation);
  const idsByCollection = {
    eventTypes: [values.typeId],
    events: [values.eventId],
    fieldDefs: Object.keys(values.custom ?? {}),
    people: [
      values.personId,
      ...Object.keys(values.participants ?? {}),
      ...[values.defaultParticipants].flat().map((entry) => entry?.personId),
    ],
  };
  return Object.entries(idsByCollection).flatMap(([collection, recordIds]) =>
    recordIds.filter(Boolean).map((recordId) => ({ collection, recordId })),
  );
}

/** Names the record that `checkOperation` needs as `parent`, or returns null. */
export function getParentReference({ kind, collection, values }) {
  if (kind !== 'create') return null;
  if (collection === 'bookOuts') return { collection: 'people', recordId: values.personId };
  if (collection === 'replies') return { collection: 'events', recordId: values.eventId };
  return null;
}
