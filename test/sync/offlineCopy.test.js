import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, LIMITS } from '@callboard/core/records';
import { selectInterval } from '@callboard/sync';
import { createEngineFixture, listTitles } from './support/engineFixture.js';

async function getTitlesWhenReady({ createEngine, waitUntilIdle }) {
  const engine = createEngine();
  let titles;
  engine.subscribe(() => {
    if (engine.getStatus().isReady) titles ??= listTitles(engine);
  });
  engine.start();
  await waitUntilIdle();
  return titles;
}

test('a first sync is ready with the nearest weeks before the rest', async () => {
  const fixture = createEngineFixture();
  for (const dayOffset of [-40, 1, 90]) fixture.addEvent(dayOffset);
  assert.deepEqual(await getTitlesWhenReady(fixture), ['Day 1']);
});

test('a warm start is ready before it reads the far weeks', async () => {
  const fixture = createEngineFixture();
  for (const dayOffset of [0, 10, 20, 30, 40]) fixture.addEvent(dayOffset);
  await fixture.storeCopy();
  assert.deepEqual(await getTitlesWhenReady(fixture), ['Day 0', 'Day 10', 'Day 20']);
});

test('a first sync of several pages reports rising progress', async () => {
  const { server, createEngine, waitUntilIdle } = createEngineFixture();
  for (let index = 0; index < 1200; index += 1) server.addRecord('people', { fullName: 'Talent' });
  const engine = createEngine();
  const fractions = [];
  engine.subscribe(() => fractions.push(engine.getStatus().progress ?? 1));
  engine.start();
  await waitUntilIdle();

  assert.equal(engine.store.getRecords('people').size, 1201);
  assert.deepEqual(fractions, fractions.toSorted());
  assert.ok(fractions.some((fraction) => fraction > 0 && fraction < 1));
});

test('a bulk change is not read again on every later start', async () => {
  const { server, clock, storeCopy, startEngine } = createEngineFixture();
  await storeCopy();
  for (let index = 0; index < 50; index += 1) server.addRecord('people', { fullName: 'Imported' });
  clock.skipBy(HOUR_MS);
  await storeCopy();

  const { transport } = await startEngine();
  assert.equal(transport.getReadCount(), server.listRecords('accounts').length);
});

test('a change notifies only the subscribers of its record', async () => {
  const { server, addEvent, startEngine, waitUntilIdle } = createEngineFixture();
  const events = [addEvent(1), addEvent(1)];
  const { store } = await startEngine();
  const notifiedIds = [];
  for (const { id } of events) store.subscribeToRecord('events', id, () => notifiedIds.push(id));

  server.updateRecord('events', events[0].id, { title: 'Changed' });
  await waitUntilIdle();
  assert.deepEqual(notifiedIds, [events[0].id]);
});

test("a colleague's edit keeps the identity of the status and of other records", async () => {
  const { server, addEvent, startEngine, waitUntilIdle } = createEngineFixture();
  const [changed, unchanged] = [addEvent(1), addEvent(1)];
  const engine = await startEngine();
  const status = engine.getStatus();
  const record = engine.store.getRecord('events', unchanged.id);

  server.updateRecord('events', changed.id, { title: 'Changed' });
  await waitUntilIdle();
  assert.equal(engine.getStatus(), status);
  assert.equal(engine.store.getRecord('events', unchanged.id), record);
});

test('an older month is fetched once', async () => {
  const { addEvent, startEngine } = createEngineFixture();
  const event = addEvent(-200);
  const engine = await startEngine();
  const readCount = engine.transport.getReadCount();

  await engine.actions.loadEventRange(event.start, event.end);
  await engine.actions.loadEventRange(0, Infinity);
  assert.deepEqual(listTitles(engine), ['Day -200']);
  assert.equal(engine.transport.getReadCount(), readCount + 1);
});

test('offline, the last month is ready and an older one needs a connection', async () => {
  const { clock, network, storeCopy, startEngine } = createEngineFixture();
  await storeCopy();
  network.setOnline(false);
  const { actions } = await startEngine();

  await actions.loadEventRange(clock.now() - 29 * DAY_MS, clock.now());
  await assert.rejects(actions.loadEventRange(clock.now() - 60 * DAY_MS, clock.now()), {
    message: 'Needs connection',
  });
});

test('a corrupt week is not reported as ready', async () => {
  const { storage, network, addEvent, storeCopy, startEngine } = createEngineFixture();
  const [intact, corrupt] = [addEvent(1), addEvent(90)];
  await storeCopy();
  const [key] = [...storage.values].find(([, value]) => value.includes(corrupt.title));
  storage.values.set(key, '{"records":');
  network.setOnline(false);

  const engine = await startEngine();
  assert.equal(engine.getLoadStatus(selectInterval(intact.start, intact.end)), 'ready');
  assert.equal(engine.getLoadStatus(selectInterval(corrupt.start, corrupt.end)), 'offline');
});

test('a crowded week is stored in values under 1 MB', async () => {
  const { storage, network, addEvent, storeCopy, startEngine } = createEngineFixture();
  for (let index = 0; index < 100; index += 1)
    addEvent(1, { notes: '語'.repeat(LIMITS.notesLength) });
  await storeCopy();
  network.setOnline(false);

  assert.ok([...storage.values.values()].every((value) => Buffer.byteLength(value) < 1_000_000));
  assert.equal(listTitles(await startEngine()).length, 100);
});
