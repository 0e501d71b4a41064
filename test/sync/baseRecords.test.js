import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@callboard/core/records';
import { wipeUserStorage } from '@callboard/sync';
import fc from 'fast-check';
import { createEngineFixture, editEvent, listTitles } from './support/engineFixture.js';

const AGENCY_NOTES = 'Day rate 900';

/** Keeps operations pending while reads work. */
const blockSends = (transport) => ({ ...transport, sendOperations: () => new Promise(() => {}) });

const createEventGrants = (scope) => [{ area: 'events', actions: ['view', 'edit'], scope }];

const hasStoredNotes = ({ values }) =>
  [...values.values()].some((value) => value.includes(AGENCY_NOTES));

/** Starts the engine of a booker who has loaded an event of theirs. */
async function openEvent({ dayOffset = -200, scope = 'all' } = {}) {
  const fixture = createEngineFixture();
  const { id: userId } = fixture.server.addUser({
    role: 'staff',
    grants: createEventGrants(scope),
  });
  const event = fixture.addEvent(dayOffset, { agencyNotes: AGENCY_NOTES }, { createdBy: userId });
  const startEngine = (options) => fixture.startEngine({ userId, ...options });
  const engine = await startEngine();
  await engine.actions.loadEventRange(event.start, event.end);
  return { ...fixture, userId, event, engine, startEngine };
}

async function storeUnsentEdit(options) {
  const fixture = await openEvent(options);
  fixture.network.setOnline(false);
  await editEvent(fixture.engine, fixture.event.id, { title: 'Unsent' });
  await fixture.engine.stop();
  return fixture;
}

test('an event of any age is unchanged by an offline restart while an edit is unsent', async () => {
  const editsArbitrary = fc.array(
    fc.record({
      field: fc.constantFrom('title', 'location', 'notes'),
      text: fc.stringMatching(/^[a-z]{1,8}$/),
    }),
    { maxLength: 3 },
  );
  const property = fc.asyncProperty(
    fc.integer({ min: -150, max: 30 }),
    fc.constantFrom('all', 'own'),
    editsArbitrary,
    async (dayOffset, scope, edits) => {
      const { network, event, engine, startEngine } = await openEvent({ dayOffset, scope });
      network.setOnline(false);
      await editEvent(engine, event.id, { title: 'Unsent' });
      for (const { field, text } of edits) await editEvent(engine, event.id, { [field]: text });
      const expected = engine.store.getRecord('events', event.id);
      await engine.stop();

      assert.deepEqual((await startEngine()).store.getRecord('events', event.id), expected);
    },
  );
  await fc.assert(property, { seed: 44, numRuns: 40 });
});

test('an older event keeps a sent edit beneath an unsent one', async () => {
  const { network, event, engine, startEngine, waitUntilIdle } = await openEvent();
  const { sendOperations } = engine.transport;
  engine.transport.sendOperations = async (...parameters) => {
    Object.assign(engine.transport, blockSends(engine.transport));
    await editEvent(engine, event.id, { title: 'Unsent' });
    return sendOperations(...parameters);
  };
  await editEvent(engine, event.id, { location: 'Sent' });
  await waitUntilIdle();
  await engine.stop();
  network.setOnline(false);

  const { title, location } = (await startEngine()).store.getRecord('events', event.id);
  assert.deepEqual([title, location], ['Unsent', 'Sent']);
});

for (const scope of ['all', 'own']) {
  test(`with scope ${scope}, an edited event that leaves the window stays`, async () => {
    const { clock, network, startEngine } = await storeUnsentEdit({ dayOffset: -40, scope });
    clock.skipBy(20 * DAY_MS);
    network.setOnline(true);
    await (await startEngine({ wrapTransport: blockSends })).stop();
    network.setOnline(false);

    assert.deepEqual(listTitles(await startEngine()), ['Unsent']);
  });

  test(`with scope ${scope}, an older event leaves storage once its edit is sent`, async () => {
    const { storage, network, startEngine } = await storeUnsentEdit({ scope });
    assert.equal(hasStoredNotes(storage), true);
    network.setOnline(true);
    await startEngine();

    assert.equal(hasStoredNotes(storage), false);
  });
}

test('an older event leaves memory and storage when the account may no longer view it', async () => {
  const { server, storage, network, userId, startEngine } = await storeUnsentEdit();
  server.updateAccount(userId, { grants: [] });
  network.setOnline(true);

  assert.deepEqual(listTitles(await startEngine({ wrapTransport: blockSends })), []);
  assert.equal(hasStoredNotes(storage), false);
});

test('a wipe that keeps the queue removes the older event', async () => {
  const { storage, userId } = await storeUnsentEdit();
  await wipeUserStorage(storage, userId, { keepQueue: true });

  assert.equal(hasStoredNotes(storage), false);
});

test('a corrupt base record does not block its edit', async () => {
  const { server, storage, network, event, startEngine } = await storeUnsentEdit();
  const [key] = [...storage.values].find(([, value]) => value.includes(AGENCY_NOTES));
  storage.values.set(key, '{"record":');
  network.setOnline(true);
  await startEngine();

  assert.equal(server.getRecord('events', event.id).title, 'Unsent');
});
