import { describe, test } from 'node:test';
import { doc, getDocFromServer, setDoc } from 'firebase/firestore';
import {
  addMember,
  assertDenied,
  createIsolatedAgency,
  createRulesClient,
} from './support/index.js';

const agency = await createIsolatedAgency();
const { admin } = agency;
const adminClient = createRulesClient(admin);
const event = await agency.addEvent({ people: [admin] });
const invite = await agency.addInvite();
await agency.addNotice(event);
await agency.runTriggers();

test('only active members read the agency', async () => {
  await assertDenied(createRulesClient(null, agency.id).getDocument());
  await assertDenied((await addMember(agency, { state: 'disabled' })).getDocument());
  await (await addMember(agency, { role: 'talent', grants: [] })).getDocument();
});

test('an admin cannot write the agency', async () => {
  await assertDenied(adminClient.mergeDocument(null, { plan: 'pro' }));
});

for (const collection of ['accounts', 'participants', 'profiles', 'notificationLogs', 'updates']) {
  test(`an admin reads ${collection} but cannot write them`, async () => {
    const [{ id }] = await agency.ref.collection(collection).listDocuments();
    const snapshot = await adminClient.getDocument(`${collection}/${id}`);
    await assertDenied(adminClient.mergeDocument(`${collection}/${id}`, snapshot.data()));
    await assertDenied(adminClient.mergeDocument(`${collection}/new`, snapshot.data()));
    await assertDenied(adminClient.deleteDocument(`${collection}/${id}`));
  });
}

test('a member cannot change their own role', async () => {
  const member = await addMember(agency);
  await member.getDocument(`accounts/${member.user.id}`);
  await assertDenied(member.mergeDocument(`accounts/${member.user.id}`, { role: 'admin' }));
});

for (const [name, path] of Object.entries({
  invites: `invites/${agency.id}_${invite.personId}`,
  inviteAttempts: `inviteAttempts/${admin.id}`,
  memberships: `memberships/${admin.id}`,
  formerParticipants: `${agency.ref.path}/formerParticipants/${event.id}`,
  uploads: `${agency.ref.path}/uploads/upload`,
  noticeLocks: `${agency.ref.path}/noticeLocks/notice`,
})) {
  test(`an admin can neither read nor write ${name}`, async () => {
    const ref = doc(adminClient.agencyRef.firestore, path);
    await assertDenied(getDocFromServer(ref));
    await assertDenied(setDoc(ref, {}));
  });
}

test('a disabled member reads their own account and no other', async () => {
  const member = await addMember(agency, { state: 'disabled' });
  await member.getDocument(`accounts/${member.user.id}`);
  await assertDenied(member.getDocument(`accounts/${admin.id}`));
});

test('a receipt is read only by its user, even when disabled', async () => {
  const member = await addMember(agency);
  const { lastOperationId } = await member.createOwnRecord('events');
  await member.updateAccount({ state: 'disabled' });
  const path = `accounts/${member.user.id}/ops/${lastOperationId}`;
  await member.getDocument(path);
  await assertDenied(adminClient.getDocument(path));
});

describe('push settings', () => {
  const SETTINGS = { pushTokens: ['token'], notificationsEnabled: false };
  const getPath = ({ user }) => `accounts/${user.id}/private/push`;

  test('are read and written only by their user', async () => {
    const member = await addMember(agency);
    await member.mergeDocument(getPath(member), SETTINGS);
    await member.getDocument(getPath(member));
    await assertDenied(adminClient.mergeDocument(getPath(member), SETTINGS));
    await assertDenied(adminClient.getDocument(getPath(member)));
  });

  test('hold only a token list and a boolean', async () => {
    const member = await addMember(agency);
    for (const data of [
      { role: 'admin' },
      { pushTokens: 'token' },
      { notificationsEnabled: 'no' },
    ]) {
      await assertDenied(member.mergeDocument(getPath(member), data));
    }
    await member.mergeDocument(getPath(member), SETTINGS);
  });

  test('cannot be recreated after the account is deleted', async () => {
    const member = await addMember(agency);
    await member.mergeDocument(getPath(member), SETTINGS);
    await agency.ref.collection('accounts').doc(member.user.id).delete();
    await assertDenied(member.mergeDocument(getPath(member), SETTINGS));
  });
});
