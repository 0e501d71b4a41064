import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createParticipant } from '@callboard/core/records';
import { wipeUserStorage } from '@callboard/sync';
import { createEngineFixture, editEvent, listTitles } from './support/engineFixture.js';

const createPeople = (count) =>
  Array.from({ length: count }, (_, index) => ({ values: { fullName: `Talent ${index}` } }));

/** A booker adds a person to an event offline, and meanwhile loses the right to add people. */
async function refuseCreateWithDependent() {
  const fixture = createEngineFixture();
  const { server, network } = fixture;
  const event = fixture.addEvent(1);
  const booker = server.addUser({ role: 'staff' });
  const engine = await fixture.startEngine({ userId: booker.id });
  network.setOnline(false);
  const personId = await engine.actions.createRecord('people', { fullName: 'New face' });
  // These push the dependent edit into a second request.
  for (let index = 0; index < 100; index += 1)
    await editEvent(engine, event.id, { notes: `${index}` });
  await editEvent(engine, event.id, { participants: { [personId]: createParticipant('talent') } });
  server.updateAccount(booker.id, {
    grants: booker.grants.filter(({ area }) => area !== 'people'),
  });
  network.setOnline(true);
  await fixture.waitUntilIdle();
  const [[{ operation }]] = engine.getQueueSummary().refusedGroups;
  return { ...fixture, engine, booker, event, personId, createOperationId: operation.id };
}

test('an invalid edit is rejected with its reason and is not queued', async () => {
  const { addEvent, startEngine } = createEngineFixture();
  const { id } = addEvent(1);
  const engine = await startEngine();
  await assert.rejects(editEvent(engine, id, { title: ' ' }), { message: 'Title is required' });
  assert.deepEqual(listTitles(engine), ['Day 1']);
});

test('createRecords stores nothing if its last record is invalid', async () => {
  const { startEngine, waitUntilIdle } = createEngineFixture();
  const { actions, store } = await startEngine();
  const creation = actions.createRecords('people', [
    ...createPeople(450),
    { values: { fullName: '' } },
  ]);
  await Promise.all([assert.rejects(creation, { reason: 'invalid' }), waitUntilIdle()]);
  assert.equal(store.getRecords('people').size, 1);
});

test('a backlog is sent in calls of 100 operations', async () => {
  const { network, startEngine, waitUntilIdle } = createEngineFixture();
  const batchSizes = [];
  const wrapTransport = (transport) => ({
    ...transport,
    async sendOperations(operations) {
      const results = await transport.sendOperations(operations);
      batchSizes.push(results.length);
      return results;
    },
  });
  const { actions } = await startEngine({ wrapTransport });
  network.setOnline(false);
  await Promise.all([actions.createRecords('people', createPeople(250)), waitUntilIdle()]);

  network.setOnline(true);
  await waitUntilIdle();
  assert.deepEqual(batchSizes, [100, 100, 50]);
});

test('the queue is sent although the device reports no network', async () => {
  const { server, addEvent, startEngine, waitUntilIdle } = createEngineFixture();
  const { id } = addEvent(1);
  const engine = await startEngine();
  engine.setHasNetwork(false);
  await editEvent(engine, id, { title: 'Sent' });
  await waitUntilIdle();
  assert.equal(server.getRecord('events', id).title, 'Sent');
});

test('Retry sends a refused create together with its dependents', async () => {
  const { server, engine, booker, event, personId, createOperationId, waitUntilIdle } =
    await refuseCreateWithDependent();
  assert.deepEqual(server.getRecord('events', event.id).participantIds, []);
  server.updateAccount(booker.id, { grants: booker.grants });

  await engine.actions.retryOperations([createOperationId]);
  await waitUntilIdle();
  assert.deepEqual(server.getRecord('events', event.id).participantIds, [personId]);
});

test('Discard removes a refused create together with its dependents', async () => {
  const { engine, createOperationId } = await refuseCreateWithDependent();
  assert.equal(engine.getStatus().refusedCount, 2);
  await engine.actions.discardOperations([createOperationId]);
  assert.equal(engine.getStatus().refusedCount, 0);
});

test('waitUntilSynced rejects with the reason for a refusal', async () => {
  const { server, clock, addEvent, startEngine, waitUntilIdle } = createEngineFixture();
  const { id } = addEvent(1);
  const wrapTransport = (transport) => ({
    ...transport,
    sendOperations: (operations) =>
      clock.sleep(100).then(() => transport.sendOperations(operations)),
  });
  const engine = await startEngine({ wrapTransport });
  await editEvent(engine, id, { title: 'Too late' });
  server.updateRecord('events', id, { deleted: true });

  const synced = engine.actions.waitUntilSynced('events', id);
  await Promise.all([assert.rejects(synced, { reason: 'deleted' }), waitUntilIdle()]);
});

test('a save to full storage evicts the farthest week', async () => {
  const { storage, network, addEvent, startEngine } = createEngineFixture();
  const [{ id }] = [addEvent(1), addEvent(200), addEvent(30)];
  const engine = await startEngine();
  network.setOnline(false);
  storage.capacity = storage.getSize();

  await editEvent(engine, id, { title: 'Saved' });
  await engine.stop();
  assert.deepEqual(listTitles(await startEngine()), ['Day 30', 'Saved']);
});

test('a save that cannot be stored is rejected and not shown', async () => {
  const { storage, addEvent, startEngine } = createEngineFixture();
  const { id } = addEvent(1);
  const engine = await startEngine();
  storage.capacity = 0;
  await assert.rejects(editEvent(engine, id, { title: 'No room' }), { reason: 'storage_full' });
  assert.deepEqual(listTitles(engine), ['Day 1']);
});

for (const [keepQueue, expectedKeyCount] of [
  [true, 1],
  [false, 0],
]) {
  test(`a wipe with keepQueue ${keepQueue} leaves ${expectedKeyCount} keys`, async () => {
    const { admin, storage, network, addEvent, startEngine } = createEngineFixture();
    const { id } = addEvent(1);
    const engine = await startEngine();
    network.setOnline(false);
    await editEvent(engine, id, { title: 'Unsent' });
    await engine.stop();

    await wipeUserStorage(storage, admin.id, { keepQueue });
    assert.equal(storage.values.size, expectedKeyCount);
  });
}
