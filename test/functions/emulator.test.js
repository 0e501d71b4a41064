// The other files call handlers in-process. This one covers what they skip: HTTP and real triggers.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { adminSdk, createClient, createTestAgency, waitUntil } from '../support/index.js';

const agency = await createTestAgency();

async function connectAdmin(context) {
  const client = await createClient(agency.admin);
  context.after(() => client.close());
  return client;
}

test('an error reaches the client with its code and reason', async (context) => {
  const client = await connectAdmin(context);
  await assert.rejects(
    client.callFunction('updateAccount', {
      accountId: agency.admin.id,
      role: 'staff',
      grants: undefined,
    }),
    {
      code: 'functions/failed-precondition',
      details: { reason: 'last_admin' },
    },
  );
});

test('writes to an event, a person and a field definition each update the copy', async () => {
  const talent = await agency.addUser({ role: 'talent' });
  const fieldDef = await agency.addRecord('fieldDefs', {
    target: 'event',
    name: 'Rate',
    type: 'number',
  });
  const event = await agency.addEvent({ people: [talent], custom: { [fieldDef.id]: 250 } });
  const getCopy = () => agency.getRecord('participants', `${event.id}_${talent.personId}`);
  await waitUntil(getCopy);

  await agency.updateRecord('events', event.id, { title: 'Runway' });
  await waitUntil(async () => (await getCopy()).title === 'Runway');
  await agency.updateRecord('people', talent.personId, { fullName: 'Amara Eze' });
  await waitUntil(async () => (await getCopy()).participants[talent.personId].name === 'Amara Eze');
  await agency.updateRecord('fieldDefs', fieldDef.id, { visibleToTalent: true });
  await waitUntil(async () => (await getCopy()).custom[fieldDef.id] === 250);
});

test('a deleted person can no longer sign in', async (context) => {
  const talent = await agency.addUser({ role: 'talent' });
  const client = await connectAdmin(context);
  const operation = {
    id: 'deleteTalent',
    kind: 'delete',
    collection: 'people',
    recordId: talent.personId,
  };
  await client.callFunction('applyOperations', { operations: [operation] });
  await waitUntil(async () => (await adminSdk.auth.getUser(talent.id)).disabled);
  await assert.rejects(createClient(talent), { code: 'auth/user-disabled' });
});

test('registering a push token removes it from the account that held it before', async () => {
  const pushTokens = [randomUUID()];
  const previousUser = await agency.addUser({ role: 'talent', pushTokens });
  await agency.addUser({ role: 'talent', pushTokens });

  const settingsRef = adminSdk.firestore.doc(
    `${agency.ref.path}/accounts/${previousUser.id}/private/push`,
  );
  await waitUntil(async () => (await settingsRef.get()).get('pushTokens').length === 0);
});
