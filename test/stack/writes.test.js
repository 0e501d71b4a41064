import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createParticipant } from '@callboard/core/records';
import { createFirebaseTransport } from '../../apps/mobile/firebase/transport.js';
import { startFaultProxy } from './support/faultProxy.js';
import {
  addresses,
  createClient,
  createTestAgency,
  listRefusals,
  openSyncedDevice,
  waitUntil,
} from './support/index.js';

test('a single edit of an owned record commits without the Function', async (context) => {
  const agency = await createTestAgency();
  const event = await agency.addEvent();
  const proxy = await startFaultProxy(addresses);
  context.after(proxy.close);
  proxy.cutConnections();
  const ports = { ...addresses.ports, functions: proxy.addresses.ports.functions };
  const client = await createClient(agency.admin, { ...addresses, ports });
  context.after(client.close);
  const transport = createFirebaseTransport(client, {
    userId: agency.admin.id,
    agencyId: agency.id,
  });
  const patch = [{ action: 'set', path: ['title'], value: 'Direct' }];
  const operation = {
    id: randomUUID(),
    kind: 'update',
    collection: 'events',
    recordId: event.id,
    patch,
  };

  const results = await transport.sendOperations([operation], () => event);

  assert.deepEqual(results, [{ operationId: operation.id, status: 'applied', revision: 2 }]);
});

test('a direct create whose acknowledgement is lost does not overwrite a later edit', async (context) => {
  const agency = await createTestAgency();
  const device = await openSyncedDevice(context, agency.admin);
  device.proxy.dropResponses();
  const id = await device.engine.actions.createRecord('people', { fullName: 'Mine' });
  await waitUntil(() => agency.getRecord('people', id));
  device.goOffline();
  await agency.updateRecord('people', id, { fullName: 'Later' });
  assert.equal(device.engine.getStatus().pendingCount, 1);

  device.goOnline();
  await device.waitUntilIdle();

  await waitUntil(() => device.getRecord('people', id).fullName === 'Later');
  assert.equal((await agency.getRecord('people', id)).revision, 2);
  assert.deepEqual(listRefusals(device), []);
});

test('a Function edit whose acknowledgement is lost is not repeated after a restart', async (context) => {
  const agency = await createTestAgency();
  const { id } = await agency.addEvent();
  const device = await openSyncedDevice(context, await agency.addUser({ role: 'staff' }));
  device.proxy.dropResponses();
  await device.editRecord('events', id, { title: 'Mine' });
  await waitUntil(async () => (await agency.getRecord('events', id)).title === 'Mine');
  device.goOffline();
  await device.stopApp();
  await agency.updateRecord('events', id, { title: 'Later' });

  device.proxy.restoreConnections();
  await device.startApp();
  await device.waitUntilIdle();

  await waitUntil(() => device.getRecord('events', id).title === 'Later');
  assert.equal((await agency.getRecord('events', id)).revision, 3);
});

test('a delete wins over a later edit, which Retry applies after a restore', async (context) => {
  const agency = await createTestAgency();
  const { id } = await agency.addEvent();
  const device = await openSyncedDevice(context, agency.admin);
  device.goOffline();
  await device.editRecord('events', id, { notes: 'Bring boots' });
  await agency.updateRecord('events', id, { deleted: true, deletedAt: Date.now() });
  device.goOnline();
  await device.waitUntilIdle();
  assert.deepEqual(listRefusals(device), [['deleted']]);
  assert.equal(device.getRecord('events', id).notes, '');

  await agency.updateRecord('events', id, { deleted: false, deletedAt: null });
  const [[{ operation }]] = device.engine.getQueueSummary().refusedGroups;
  await device.engine.actions.retryOperations([operation.id]);
  await device.waitUntilIdle();

  assert.equal((await agency.getRecord('events', id)).notes, 'Bring boots');
});

test('an edit that names a refused create is refused with it', async (context) => {
  const agency = await createTestAgency();
  const { id } = await agency.addEvent();
  const booker = await agency.addUser({ role: 'staff' });
  const device = await openSyncedDevice(context, booker);
  device.goOffline();
  const personId = await device.engine.actions.createRecord('people', { fullName: 'New face' });
  await device.editRecord('events', id, {
    participants: { [personId]: createParticipant('talent') },
  });
  const grants = booker.grants.filter(({ area }) => area !== 'people');
  await agency.ref.collection('accounts').doc(booker.id).update({ grants });

  device.goOnline();
  await device.waitUntilIdle();

  assert.deepEqual(listRefusals(device), [['forbidden', 'dependency_refused']]);
});

test('a disabled account loses its copy and has its edits listed as refused', async (context) => {
  const agency = await createTestAgency();
  const { id } = await agency.addEvent({ agencyNotes: 'Confidential rate' });
  const booker = await agency.addUser({ role: 'staff' });
  const device = await openSyncedDevice(context, booker);
  const storesNotes = () =>
    [...device.storage.values.values()].join().includes('Confidential rate');
  await waitUntil(storesNotes);
  device.goOffline();
  await device.editRecord('events', id, { location: 'Studio 4' });
  await agency.ref.collection('accounts').doc(booker.id).update({ state: 'disabled' });

  device.goOnline();
  await device.waitUntilIdle();

  await waitUntil(() => !storesNotes());
  assert.deepEqual(listRefusals(device), [['account_disabled']]);
});

test("a talent's profile edit shows without a gap until its shared copy arrives", async (context) => {
  const agency = await createTestAgency();
  const talent = await agency.addUser({ role: 'talent' });
  const device = await openSyncedDevice(context, talent, { roundTripMs: 50 });
  await waitUntil(() => device.getRecord('people', talent.personId));
  await device.editRecord('people', talent.personId, { phone: '+39 02 555 0100' });
  const shownPhones = new Set();
  device.engine.store.subscribe('people', ([{ current }]) => shownPhones.add(current?.phone));

  await waitUntil(() => ![...device.storage.values.keys()].some((key) => key.includes('/queue/')));

  assert.deepEqual([...shownPhones], ['+39 02 555 0100']);
});
