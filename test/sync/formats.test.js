import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFormatOneFixture } from '../fixtures/formatFixture.js';
import { createEngineFixture, editEvent, listTitles } from './support/engineFixture.js';

function openOffline({ userId, agencyId, storage }) {
  const { network, startEngine } = createEngineFixture();
  network.setOnline(false);
  return startEngine({ userId, agencyId, storage });
}

function readFixtureWithLaterFormat(keyPart) {
  const fixture = readFormatOneFixture();
  const { values } = fixture.storage;
  for (const [key, value] of values) {
    if (key.includes(keyPart))
      values.set(key, value.replace('"formatVersion":1', '"formatVersion":99'));
  }
  return fixture;
}

test('a format 1 copy opens offline with its queue laid over it', async () => {
  const engine = await openOffline(readFormatOneFixture());
  assert.deepEqual(listTitles(engine), ['Fitting', 'Spring lookbook']);
  const { participantIds } = engine.store.getRecord('events', 'lookbook');
  assert.deepEqual(
    participantIds.map((id) => engine.store.getRecord('people', id).fullName),
    ['Zoë Lindqvist', 'Halden Studio'],
  );
});

test('a format 1 queue keeps a refused edit with its text', async () => {
  const engine = await openOffline(readFormatOneFixture());
  const [[{ operation, refusal }]] = engine.getQueueSummary().refusedGroups;
  assert.deepEqual([refusal.reason, operation.patch[0].value], ['deleted', 'Bring boots']);
});

test('a copy of an unknown format is dropped, and the queue is kept', async () => {
  const engine = await openOffline(readFixtureWithLaterFormat('/manifest'));
  assert.equal(engine.getStatus().isReady, false);
  assert.equal(engine.getStatus().pendingCount, 4);
});

test('queue entries of an unknown format are listed with their stored text', async () => {
  const engine = await openOffline(readFixtureWithLaterFormat('/queue/'));
  const texts = engine.getQueueSummary().refusedGroups.map(([{ operation }]) => operation.text);
  assert.equal(texts.length, 5);
  assert.match(texts.join(), /Spring lookbook/);
});

test('an agency of a later format stops edits until the app is updated', async () => {
  const { server, addEvent, startEngine, waitUntilIdle } = createEngineFixture();
  const { id } = addEvent(1);
  const engine = await startEngine();
  server.updateAgency({ formatVersion: 2 });
  await waitUntilIdle();
  await assert.rejects(editEvent(engine, id, { title: 'Old app' }), { reason: 'update_required' });
});
