import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { normalizeInviteCode } from '@callboard/core/invites';
import { getDefaultGrants } from '@callboard/core/permissions';
import { DAY_MS } from '@callboard/core/records';
import { Timestamp } from 'firebase-admin/firestore';
import {
  assertRejectsWith,
  auth,
  callAs,
  collectOutcomes,
  createBackend,
  createIsolatedAgency,
  createLogin,
  firestore,
} from './support/index.js';

const WRONG_CODE = 'ZZZZ-ZZZZ-ZZZZ';
const agency = await createIsolatedAgency();
const { admin } = agency;

async function redeemCode(code, user) {
  return callAs(user ?? (await createLogin()), 'redeemInvite', { code });
}

async function inviteWithAdapters(adapters, address) {
  const { id: personId } = await agency.addPerson({ fullName: 'Noor Haddad' });
  return createBackend(adapters).callAs(admin, 'inviteUser', {
    personId,
    role: 'talent',
    ...address,
  });
}

for (const [channel, to] of [
  ['mail', 'noor@callboard.test'],
  ['sms', '+44 7700 900123'],
]) {
  test(`an invite by ${channel} sends the code to its address`, async () => {
    const send = mock.fn(async () => {});
    const { code, delivery } = await inviteWithAdapters({ [channel]: { send } }, { channel, to });
    const [call] = send.mock.calls;
    assert.deepEqual([delivery, call.arguments[0]], ['sent', to]);
    assert.ok(call.arguments.at(-1).includes(code));
  });
}

test('a failed send is reported and its code still works', async () => {
  const sms = { send: () => Promise.reject(new Error('Provider unavailable')) };
  const { code, delivery } = await inviteWithAdapters(
    { sms },
    { channel: 'sms', to: '07700900123' },
  );
  assert.equal(delivery, 'failed');
  assert.deepEqual(await redeemCode(code), { agencyId: agency.id });
});

test('a missing adapter is reported as not_configured', async () => {
  assert.equal((await agency.addInvite()).delivery, 'not_configured');
});

test('the code is not stored', async () => {
  const { code, accountId } = await agency.addInvite();
  const { docs } = await firestore.collection('invites').where('accountId', '==', accountId).get();
  const storedText = JSON.stringify([
    docs[0].data(),
    await agency.getRecord('accounts', accountId),
  ]);
  assert.ok(!normalizeInviteCode(storedText).includes(normalizeInviteCode(code)));
});

test('redeeming replaces the invite with an active account and sets the claims', async () => {
  const { code, accountId, personId } = await agency.addInvite({ grants: null });
  const user = await createLogin();
  await redeemCode(` ${code.toLowerCase().replaceAll('-', ' ')} `, user);
  const account = await agency.getRecord('accounts', user.id);
  assert.deepEqual(
    [account.state, account.personId, account.grants],
    ['active', personId, getDefaultGrants('talent')],
  );
  assert.equal(await agency.getRecord('accounts', accountId), undefined);
  assert.deepEqual((await auth.getUser(user.id)).customClaims, {
    agencyId: agency.id,
    role: 'talent',
  });
});

test('redeeming writes the profile and upcoming copies before it returns', async () => {
  const { code, personId } = await agency.addInvite();
  const event = await agency.addEvent({ people: [{ id: personId, kind: 'talent' }] });
  await redeemCode(code);
  assert.ok(await agency.getRecord('profiles', personId));
  assert.ok(await agency.getRecord('participants', `${event.id}_${personId}`));
});

test('redeeming twice gives the same user the same result', async () => {
  const { code } = await agency.addInvite();
  const user = await createLogin();
  await redeemCode(code, user);
  assert.deepEqual(await redeemCode(code, user), { agencyId: agency.id });
});

test('one of ten users who redeem a code concurrently succeeds', async () => {
  const { code, personId } = await agency.addInvite();
  const users = await Promise.all(Array.from({ length: 10 }, () => createLogin()));
  const outcomes = await collectOutcomes(users.map((user) => redeemCode(code, user)));
  const accounts = await agency.listRecords('accounts');
  assert.deepEqual(outcomes, [...Array(9).fill('invite_invalid'), 'ok']);
  assert.equal(accounts.filter((account) => account.personId === personId).length, 1);
});

test('an invite by mail is bound to its address, ignoring case', async () => {
  const { code } = await agency.addInvite({ channel: 'mail', to: ' Bound@Callboard.test ' });
  await assertRejectsWith(redeemCode(code), 'invite_email_mismatch');
  await redeemCode(code, await createLogin('bound@callboard.test'));
});

test('a code is valid for seven days', async () => {
  const { expiresAt } = await agency.addInvite();
  assert.equal(Math.round((expiresAt - Date.now()) / DAY_MS), 7);
});

test('an expired code is refused', async () => {
  const { code, accountId } = await agency.addInvite();
  await agency.ref.collection('accounts').doc(accountId).update({ expiresAt: Timestamp.now() });
  await assertRejectsWith(redeemCode(code), 'invite_expired');
});

test('resending replaces the code', async () => {
  const first = await agency.addInvite();
  const second = await callAs(admin, 'resendInvite', { accountId: first.accountId });
  await assertRejectsWith(redeemCode(first.code), 'invite_invalid');
  await redeemCode(second.code);
});

test('revoking invalidates the code and clears the account state of the person', async () => {
  const { code, accountId, personId } = await agency.addInvite();
  await callAs(admin, 'revokeInvite', { accountId });
  await assertRejectsWith(redeemCode(code), 'invite_invalid');
  assert.equal((await agency.getRecord('people', personId)).accountState, null);
});

test('revokeInvite does not delete an active account', async () => {
  await assertRejectsWith(
    callAs(admin, 'revokeInvite', { accountId: admin.id }),
    'invite_not_pending',
  );
});

test('a person with an account cannot be invited', async () => {
  await assertRejectsWith(agency.addInvite({ personId: admin.personId }), 'already_has_account');
});

test('a member of an agency cannot redeem a code', async () => {
  const { code } = await agency.addInvite();
  await assertRejectsWith(redeemCode(code, (await createIsolatedAgency()).admin), 'already_member');
});

test('ten wrong codes block even the right one until the window expires', async () => {
  const { code } = await agency.addInvite();
  const user = await createLogin();
  for (let attempt = 0; attempt < 10; attempt += 1)
    await assertRejectsWith(redeemCode(WRONG_CODE, user), 'invite_invalid');
  await assertRejectsWith(redeemCode(code, user), 'too_many_attempts');
  await firestore.doc(`inviteAttempts/${user.id}`).update({ expiresAt: Timestamp.now() });
  await redeemCode(code, user);
});
