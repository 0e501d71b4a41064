import { buildRecord } from '@callboard/core/operations';
import { getDefaultGrants } from '@callboard/core/permissions';
import { AGENCY_FORMAT_VERSION, withDefaults } from '@callboard/core/records';
import { buildEventCopy, buildProfileCopy } from '@callboard/core/sharing';
import { planBatch } from '../../../apps/backend/src/operations/planBatch.js';
import { runMemoryQuery } from './memoryQuery.js';

/**
 * One agency in memory. Operations go through the backend's own `planBatch`.
 * `getWriteTime()` gives a write's `updatedAt`, and `scheduleTrigger(run)` delays the shared copies.
 */
export function createMemoryServer({
  agencyId = 'agency',
  name = 'Test Agency',
  getTime = Date.now,
  getWriteTime = getTime,
  scheduleTrigger = (runTrigger) => runTrigger(),
} = {}) {
  // `records` is keyed by `<collection>/<id>`, and `receipts` by operation id.
  let state = { accounts: new Map(), receipts: new Map(), records: new Map() };
  let cachedLists = {};
  let sharedCopies = { participants: [], profiles: [] };
  let agency = {
    id: agencyId,
    name,
    createdAt: getTime(),
    ownerUserId: null,
    formatVersion: AGENCY_FORMAT_VERSION,
    purgedThrough: null,
    closedAt: null,
  };
  const listeners = new Set();
  let idCount = 0;
  const createId = (prefix) => `${prefix}-${++idCount}`;

  function listRecords(collection) {
    if (collection === 'accounts') return [...state.accounts.values()];
    if (collection in sharedCopies) return sharedCopies[collection];
    cachedLists[collection] ??= [...state.records]
      .filter(([key, record]) => record && key.startsWith(`${collection}/`))
      .map(([, record]) => record);
    return cachedLists[collection];
  }

  const indexById = (collection) =>
    new Map(listRecords(collection).map((record) => [record.id, record]));
  const notifyListeners = () => [...listeners].forEach((listener) => listener());

  function refreshSharedCopies() {
    const people = indexById('people');
    const fieldDefs = indexById('fieldDefs');
    const eventCopies = listRecords('events').flatMap((event) =>
      event.participantIds.map((personId) =>
        buildEventCopy({ event, personId, people, fieldDefs }),
      ),
    );
    const profiles = [...people.values()].map((person) => buildProfileCopy({ person, fieldDefs }));
    sharedCopies = {
      participants: eventCopies.filter(Boolean),
      profiles: profiles.filter(Boolean),
    };
    notifyListeners();
  }

  function publishChanges() {
    cachedLists = {};
    notifyListeners();
    scheduleTrigger(refreshSharedCopies);
  }

  function getRecord(collection, id) {
    return collection === 'accounts'
      ? state.accounts.get(id)
      : state.records.get(`${collection}/${id}`);
  }

  function setRecord(collection, record) {
    if (collection === 'accounts') state.accounts.set(record.id, record);
    else state.records.set(`${collection}/${record.id}`, record);
    publishChanges();
    return record;
  }

  /** `metadata` overrides any field, such as `id`, `createdBy` or `deleted`. */
  function addRecord(collection, values, metadata) {
    const context = { agencyId, userId: agency.ownerUserId, now: getWriteTime() };
    const record = buildRecord(
      collection,
      createId(collection),
      withDefaults(collection, values),
      context,
    );
    return setRecord(collection, { ...record, ...metadata });
  }

  /** Adds an account with its person. The first account owns the agency. */
  function addUser({ role, fullName = `Test ${role}`, id = createId('user'), ...overrides }) {
    agency = { ...agency, ownerUserId: agency.ownerUserId ?? id };
    const kind = role === 'talent' ? 'talent' : 'staff';
    const person = addRecord(
      'people',
      { kind, fullName },
      { accountState: overrides.state ?? 'active' },
    );
    return setRecord('accounts', {
      id,
      agencyId,
      personId: person.id,
      fullName,
      email: `${id}@example.com`,
      role,
      state: 'active',
      grants: getDefaultGrants(role),
      invitedBy: null,
      ...overrides,
    });
  }

  return {
    agencyId,
    getTime,
    getAgency: () => agency,
    getRecord,
    listRecords,
    addRecord,
    addUser,
    runQuery: (query) => runMemoryQuery(listRecords(query.collection), query),
    hasReceipt: (operationId) => state.receipts.has(operationId),
    clearReceipts: () => state.receipts.clear(),

    updateAgency(values) {
      agency = { ...agency, ...values };
      notifyListeners();
    },
    updateAccount: (id, values) => setRecord('accounts', { ...state.accounts.get(id), ...values }),
    updateRecord(collection, id, values) {
      const record = getRecord(collection, id);
      const metadata = { revision: record.revision + 1, updatedAt: getWriteTime() };
      return setRecord(collection, { ...record, ...metadata, ...values });
    },
    removeRecord(collection, id) {
      state.records.delete(`${collection}/${id}`);
      publishChanges();
    },
    applyOperations(userId, operations) {
      const plan = planBatch(state, operations, { agencyId, userId, now: getWriteTime() });
      const { accounts, receipts, records } = plan.state;
      state = { accounts, receipts, records };
      publishChanges();
      return plan.results;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
