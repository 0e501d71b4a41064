import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertRejectsWith,
  auth,
  callAs,
  createIsolatedAgency,
  createLogin,
  firestore,
  functions,
} from './support/index.js';

const INPUT = { agencyName: '  North Studio ', fullName: 'Ingrid Holm' };

async function listDocuments(agencyId, collection) {
  const { docs } = await firestore.collection(`agencies/${agencyId}/${collection}`).get();
  return docs.map((snapshot) => snapshot.data());
}

test('the creator becomes an active admin with a staff person record', async () => {
  const user = await createLogin();
  const { agencyId } = await callAs(user, 'createAgency', INPUT);
  const [account] = await listDocuments(agencyId, 'accounts');
  const [person] = await listDocuments(agencyId, 'people');
  assert.deepEqual([account.id, account.role, account.state], [user.id, 'admin', 'active']);
  assert.deepEqual(
    [person.id, person.kind, person.fullName],
    [account.personId, 'staff', 'Ingrid Holm'],
  );
  assert.deepEqual((await auth.getUser(user.id)).customClaims, { agencyId, role: 'admin' });
});

test('a new agency has the five default event types', async () => {
  const { agencyId } = await callAs(await createLogin(), 'createAgency', INPUT);
  const names = (await listDocuments(agencyId, 'eventTypes')).map(({ name }) => name);
  assert.deepEqual(names.sort(), ['Casting', 'Fitting', 'Meeting', 'Shoot', 'Show']);
});

test('concurrent calls by one user create one agency', async () => {
  const user = await createLogin();
  const results = await Promise.all([1, 2, 3].map(() => callAs(user, 'createAgency', INPUT)));
  const { docs } = await firestore.collection('agencies').where('ownerUserId', '==', user.id).get();
  assert.deepEqual(
    docs.map((snapshot) => snapshot.get('name')),
    ['North Studio'],
  );
  assert.deepEqual(results, Array(3).fill({ agencyId: docs[0].id }));
});

test('a blank agency name is refused with a message for the user', async () => {
  await assert.rejects(callAs(await createLogin(), 'createAgency', { ...INPUT, agencyName: ' ' }), {
    code: 'invalid-argument',
    message: 'Agency name is required',
  });
});

test('a user who joined an agency cannot create another', async () => {
  const { code } = await (await createIsolatedAgency()).addInvite();
  const user = await createLogin();
  await callAs(user, 'redeemInvite', { code });
  await assertRejectsWith(callAs(user, 'createAgency', INPUT), 'already_member');
});

test('every callable refuses a caller who is signed out', async () => {
  const callableNames = Object.keys(functions).filter((name) => !/^(on[A-Z]|purge)/.test(name));
  assert.ok(callableNames.includes('applyOperations'));
  for (const name of callableNames)
    await assertRejectsWith(functions[name].run({ data: {} }), 'unauthenticated');
});
