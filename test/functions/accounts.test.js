import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ACTIONS, getDefaultGrants } from '@callboard/core/permissions';
import {
  applyAs,
  assertRejectsWith,
  auth,
  buildDelete,
  buildRestore,
  callAs,
  collectOutcomes,
  createIsolatedAgency,
  createLogin,
} from './support/index.js';

const MANAGER_GRANTS = [
  ...getDefaultGrants('staff'),
  { area: 'users', actions: ACTIONS, scope: 'all' },
];
const WIDER_GRANTS = [...MANAGER_GRANTS, { area: 'events', actions: ['delete'], scope: 'all' }];

const agency = await createIsolatedAgency();
const { admin } = agency;
const manager = await agency.addUser({ role: 'staff', grants: MANAGER_GRANTS });

const updateAccount = (caller, { id }, changes) =>
  callAs(caller, 'updateAccount', { accountId: id, ...changes });
const getAccount = ({ id }) => agency.getRecord('accounts', id);

describe('updateAccount', () => {
  test('a demoted admin gets the default grants and the claim of the new role', async () => {
    const user = await agency.addUser({ role: 'admin' });
    await updateAccount(admin, user, { role: 'talent' });
    assert.deepEqual((await getAccount(user)).grants, getDefaultGrants('talent'));
    assert.equal((await auth.getUser(user.id)).customClaims.role, 'talent');
  });

  test('grants are stored in canonical form', async () => {
    const user = await agency.addUser({ role: 'staff' });
    await updateAccount(admin, user, {
      grants: [{ area: 'events', actions: ['edit'], scope: 'all' }],
    });
    assert.deepEqual((await getAccount(user)).grants, [
      { area: 'events', actions: ['view', 'edit'], scope: 'all' },
    ]);
  });

  test('the state reaches the login and the person record', async () => {
    const user = await agency.addUser({ role: 'talent' });
    for (const state of ['disabled', 'active']) {
      await updateAccount(admin, user, { state });
      assert.equal((await auth.getUser(user.id)).disabled, state === 'disabled');
      assert.equal((await agency.getRecord('people', user.personId)).accountState, state);
    }
  });

  test('a pending invite cannot be activated', async () => {
    const { accountId } = await agency.addInvite();
    await assertRejectsWith(
      updateAccount(admin, { id: accountId }, { state: 'active' }),
      'invite_not_accepted',
    );
  });
});

describe('a non-admin who manages users', () => {
  test('cannot change their own grants', async () => {
    await assertRejectsWith(updateAccount(manager, manager, { grants: WIDER_GRANTS }), 'forbidden');
  });

  test('grants a colleague no more than they hold', async () => {
    const colleague = await agency.addUser({ role: 'staff' });
    await assertRejectsWith(
      updateAccount(manager, colleague, { grants: WIDER_GRANTS }),
      'exceeds_own_rights',
    );
    await assertRejectsWith(
      updateAccount(manager, colleague, { role: 'admin' }),
      'exceeds_own_rights',
    );
    await updateAccount(manager, colleague, { grants: MANAGER_GRANTS });
  });

  test('cannot change an account that holds more', async () => {
    const senior = await agency.addUser({ role: 'staff', grants: WIDER_GRANTS });
    await assertRejectsWith(updateAccount(manager, senior, { state: 'disabled' }), 'forbidden');
  });

  test('invites with no more than they hold', async () => {
    const { id: personId } = await agency.addPerson({ fullName: 'Noor Haddad' });
    const input = { personId, role: 'staff', channel: 'sms', to: '07700900123' };
    await assertRejectsWith(
      callAs(manager, 'inviteUser', { ...input, grants: WIDER_GRANTS }),
      'exceeds_own_rights',
    );
    await callAs(manager, 'inviteUser', input);
  });

  test('cannot invite a person whom they may not view', async () => {
    const inviter = await agency.addUser({
      role: 'staff',
      grants: [{ area: 'users', actions: ACTIONS, scope: 'all' }],
    });
    const { id: personId } = await agency.addPerson({ fullName: 'Noor Haddad' });
    const input = { personId, role: 'talent', grants: [], channel: 'sms', to: '07700900123' };
    await assertRejectsWith(callAs(inviter, 'inviteUser', input), 'forbidden');
    await callAs(manager, 'inviteUser', input);
  });

  test("cannot obtain the code of an admin's invite by resending it", async () => {
    const { accountId } = await agency.addInvite({ role: 'admin' });
    await assertRejectsWith(callAs(manager, 'resendInvite', { accountId }), 'forbidden');
  });

  test('cannot raise a colleague who raises them concurrently', async () => {
    const colleague = await agency.addUser({ role: 'staff', grants: MANAGER_GRANTS });
    const outcomes = await collectOutcomes([
      updateAccount(manager, colleague, { grants: WIDER_GRANTS }),
      updateAccount(colleague, manager, { grants: WIDER_GRANTS }),
    ]);
    assert.deepEqual(outcomes, ['exceeds_own_rights', 'exceeds_own_rights']);
  });
});

describe('the last admin', () => {
  test('cannot be demoted, disabled or deleted', async () => {
    await assertRejectsWith(updateAccount(admin, admin, { role: 'staff' }), 'last_admin');
    await assertRejectsWith(updateAccount(admin, admin, { state: 'disabled' }), 'last_admin');
    await assertRejectsWith(callAs(admin, 'deleteMyAccount'), 'last_admin');
    assert.deepEqual(await applyAs(admin, buildDelete('people', admin.personId)), ['last_admin']);
  });

  const RACES = {
    'demote each other': (caller, other) => updateAccount(caller, other, { role: 'staff' }),
    'demote themselves': (caller) => updateAccount(caller, caller, { role: 'staff' }),
    'delete their own person records': (caller) =>
      applyAs(caller, buildDelete('people', caller.personId)),
    'delete their own accounts': (caller) => callAs(caller, 'deleteMyAccount'),
  };
  for (const [name, sendRequest] of Object.entries(RACES)) {
    test(`remains when two admins ${name} concurrently`, async () => {
      const { admin: first, addUser, listRecords } = await createIsolatedAgency();
      const second = await addUser({ role: 'admin' });
      await Promise.allSettled([sendRequest(first, second), sendRequest(second, first)]);
      const accounts = await listRecords('accounts');
      assert.equal(
        accounts.filter(({ role, state }) => role === 'admin' && state === 'active').length,
        1,
      );
    });
  }
});

describe('deleting a person', () => {
  const PEOPLE_GRANTS = [{ area: 'people', actions: ACTIONS, scope: 'all' }];

  test('disables their account and login', async () => {
    const talent = await agency.addUser({ role: 'talent' });
    await applyAs(admin, buildDelete('people', talent.personId));
    await agency.runTriggers();
    assert.equal((await getAccount(talent)).state, 'disabled');
    assert.equal((await auth.getUser(talent.id)).disabled, true);
  });

  test('prevents enabling their account', async () => {
    const talent = await agency.addUser({ role: 'talent' });
    await applyAs(admin, buildDelete('people', talent.personId));
    await assertRejectsWith(updateAccount(admin, talent, { state: 'active' }), 'person_deleted');
  });

  test('revokes their invite', async () => {
    const { code, personId } = await agency.addInvite();
    await applyAs(admin, buildDelete('people', personId));
    await assertRejectsWith(
      callAs(await createLogin(), 'redeemInvite', { code }),
      'invite_invalid',
    );
  });

  test('needs the right to disable their account', async () => {
    const booker = await agency.addUser({ role: 'staff', grants: PEOPLE_GRANTS });
    const talent = await agency.addUser({ role: 'talent' });
    const client = await agency.addPerson({ fullName: 'Atelier Rossi', kind: 'client' });
    const operations = [buildDelete('people', talent.personId), buildDelete('people', client.id)];
    assert.deepEqual(await applyAs(booker, ...operations), ['forbidden', 'applied']);
  });

  for (const state of ['active', 'disabled']) {
    test(`and restoring them leaves an account that was ${state} ${state}`, async () => {
      const talent = await agency.addUser({ role: 'talent', state });
      await applyAs(admin, buildDelete('people', talent.personId));
      await applyAs(admin, buildRestore('people', talent.personId));
      assert.equal((await getAccount(talent)).state, state);
      assert.equal((await agency.getRecord('people', talent.personId)).accountState, state);
    });
  }

  test('and restoring them without the right to manage users leaves the account disabled', async () => {
    const booker = await agency.addUser({ role: 'staff', grants: PEOPLE_GRANTS });
    const talent = await agency.addUser({ role: 'talent' });
    await applyAs(admin, buildDelete('people', talent.personId));
    assert.deepEqual(await applyAs(booker, buildRestore('people', talent.personId)), ['applied']);
    assert.equal((await getAccount(talent)).state, 'disabled');
  });
});
