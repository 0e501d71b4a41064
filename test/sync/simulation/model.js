// The expected behaviour, written without core or sync so that it cannot share their faults.

export const MODEL_COLLECTIONS = ['events', 'people', 'bookOuts', 'replies'];
const MODEL_FIELDS = [
  'title',
  'location',
  'start',
  'end',
  'participants',
  'fullName',
  'sizes',
  'note',
  'answer',
  'createdBy',
  'deleted',
];
const WINDOW_MS = 44 * 24 * 60 * 60 * 1000;
const WINDOW_FIELDS = { events: 'start', bookOuts: 'end', replies: 'end' };

/** Keeps the fields that the simulation edits, without blank values. */
export function pickModelFields(record) {
  return Object.fromEntries(
    MODEL_FIELDS.filter((field) => record[field]).map((field) => [field, record[field]]),
  );
}

// A purge follows 35 idle days, so it covers every record that is deleted at that point.
function applyPurge(records) {
  const purgedIds = [...records.keys()].filter((id) => records.get(id).deleted);
  for (const [id, record] of records) {
    if ([id, record.eventId, record.personId].some((linkedId) => purgedIds.includes(linkedId)))
      records.delete(id);
    for (const purgedId of purgedIds) delete record.participants?.[purgedId];
  }
}

function applySave(records, { device, intent: { kind, recordId, values, mutate } }) {
  const record = records.get(recordId);
  if (kind === 'create')
    records.set(recordId, { ...structuredClone(values), createdBy: device.userId });
  if (kind === 'update' && !record.deleted) mutate(record);
  if (kind === 'delete' && record) record.deleted = true;
  if (kind === 'restore') record.deleted = false;
}

/** Returns the records by id after each commit has changed only the fields that its user changed. */
export function replayCommits(initialRecords, commits) {
  const records = new Map(initialRecords.map((record) => [record.id, structuredClone(record)]));
  for (const commit of commits) {
    if (commit === 'purge') applyPurge(records);
    else applySave(records, commit);
  }
  return records;
}

function getViewScope({ role, grants }, area) {
  return role === 'admin' ? 'all' : grants.find((grant) => grant.area === area)?.scope;
}

/** Returns 'full', 'copy' or null: the form in which `account` may hold `record`. */
export function getVisibility({ account, ownPerson }, collection, record) {
  if (account.state !== 'active') return null;
  const scope = getViewScope(
    account,
    ['events', 'replies'].includes(collection) ? 'events' : 'people',
  );
  const ownerId = record.parentOwnerId ?? record.createdBy;
  if (scope === 'all' || (scope === 'own' && ownerId === account.id)) return 'full';
  if (record.personId === account.personId) return 'full';
  const isAboutAccount = record.id === account.personId || record.participants?.[account.personId];
  const receivesCopies = scope === 'own' && ownPerson && !ownPerson.deleted;
  return receivesCopies && isAboutAccount && !record.deleted ? 'copy' : null;
}

export function isInWindow(collection, record, now) {
  const field = WINDOW_FIELDS[collection];
  return !field || record[field] >= now - WINDOW_MS;
}
