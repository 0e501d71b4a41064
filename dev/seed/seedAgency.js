import { randomUUID } from 'node:crypto';
import { buildRecord } from '@callboard/core/operations';
import { getDefaultGrants, normalizeGrants } from '@callboard/core/permissions';
import {
  AGENCY_FORMAT_VERSION,
  DEFAULT_EVENT_TYPES,
  RECORD_SCHEMAS,
  withDefaults,
} from '@callboard/core/records';
import { encodeDocument } from './documents.js';

export const SEED_PASSWORD = 'callboard-demo';

/**
 * Creates an agency with its admin and the default event types, bypassing rules and callables.
 * Resolves with `{ id, name, ref, admin, createRecord, addRecord, addUser }`.
 */
export async function seedAgency({ auth, firestore }, { id = randomUUID(), name, admin }) {
  const ref = firestore.doc(`agencies/${id}`);
  const adminId = admin.id ?? randomUUID();

  /** Validates `values` and returns the record without storing it. `metadata` overrides any field. */
  function createRecord(collection, values, metadata = {}) {
    const validValues = RECORD_SCHEMAS[collection].parse(withDefaults(collection, values));
    const context = { agencyId: id, userId: adminId, now: Date.now() };
    return { ...buildRecord(collection, randomUUID(), validValues, context), ...metadata };
  }

  async function addRecord(collection, values, metadata) {
    const record = createRecord(collection, values, metadata);
    await ref.collection(collection).doc(record.id).set(encodeDocument(record));
    return record;
  }

  /** Creates a login, its account and its person record, which takes its values from `person`. */
  async function addUser({
    id: userId = randomUUID(),
    personId = randomUUID(),
    role,
    fullName = `Test ${role}`,
    email = `${userId}@callboard.test`,
    grants = getDefaultGrants(role),
    state = 'active',
    invitedBy = adminId,
    person,
    pushTokens,
  }) {
    const account = {
      id: userId,
      agencyId: id,
      personId,
      fullName,
      email,
      role,
      state,
      grants: normalizeGrants(grants),
      invitedBy,
    };
    await auth.createUser({ uid: userId, email, password: SEED_PASSWORD });
    await auth.setCustomUserClaims(userId, { agencyId: id, role });
    await firestore
      .doc(`memberships/${userId}`)
      .set({ agencyId: id, inviteCodeHash: invitedBy && 'seeded' });
    // The account precedes the person, whose trigger writes shared copies only if there is one.
    await ref.collection('accounts').doc(userId).set(account);
    if (pushTokens) {
      await firestore.doc(`${ref.path}/accounts/${userId}/private/push`).set({ pushTokens });
    }
    await addRecord(
      'people',
      { kind: role === 'talent' ? 'talent' : 'staff', fullName, email, ...person },
      { id: personId, accountState: state },
    );
    return { ...account, password: SEED_PASSWORD };
  }

  await ref.set(
    encodeDocument({
      id,
      name,
      createdAt: Date.now(),
      ownerUserId: adminId,
      formatVersion: AGENCY_FORMAT_VERSION,
      purgedThrough: null,
      closedAt: null,
    }),
  );
  const [adminUser] = await Promise.all([
    addUser({ ...admin, id: adminId, role: 'admin', invitedBy: null }),
    ...DEFAULT_EVENT_TYPES.map(({ id: typeId, ...values }) =>
      addRecord('eventTypes', values, { id: typeId }),
    ),
  ]);
  return { id, name, ref, admin: adminUser, createRecord, addRecord, addUser };
}
