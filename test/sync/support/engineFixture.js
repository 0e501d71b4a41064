import { DAY_MS, HOUR_MS, MINUTE_MS } from '@callboard/core/records';
import { createSyncEngine } from '@callboard/sync';
import {
  createMemoryNetwork,
  createMemoryServer,
  createMemoryStorage,
  createMemoryTransport,
} from './index.js';
import { createVirtualClock } from './virtualClock.js';

/** An agency with one admin, and one storage that every engine of the fixture shares. */
export function createEngineFixture() {
  const clock = createVirtualClock(Date.UTC(2027, 2, 10, 9));
  const server = createMemoryServer({ getTime: clock.now, scheduleTrigger: () => {} });
  const admin = server.addUser({ role: 'admin' });
  const storage = createMemoryStorage();
  const network = createMemoryNetwork();
  let idCount = 0;

  const waitUntilIdle = () => clock.advanceBy(MINUTE_MS);

  function createEngine({
    userId = admin.id,
    wrapTransport = (transport) => transport,
    ...options
  } = {}) {
    const identity = { userId, agencyId: server.agencyId };
    const transport = wrapTransport(createMemoryTransport(server, identity, network));
    const createId = () => `id-${++idCount}`;
    const engine = createSyncEngine({
      ...identity,
      storage,
      transport,
      clock,
      createId,
      onError() {},
      ...options,
    });
    return { ...engine, transport };
  }

  async function startEngine(options) {
    const engine = createEngine(options);
    engine.start();
    await waitUntilIdle();
    return engine;
  }

  /** Adds an event that was last changed a day ago. */
  function addEvent(dayOffset, values, metadata) {
    const start = clock.now() + dayOffset * DAY_MS;
    const defaults = { title: `Day ${dayOffset}`, typeId: 'shoot', start, end: start + HOUR_MS };
    return server.addRecord(
      'events',
      { ...defaults, ...values },
      { updatedAt: clock.now() - DAY_MS, ...metadata },
    );
  }

  /** Leaves a complete copy in storage, with no engine running. */
  async function storeCopy() {
    await (await startEngine()).stop();
  }

  return {
    clock,
    server,
    admin,
    storage,
    network,
    createEngine,
    startEngine,
    storeCopy,
    addEvent,
    waitUntilIdle,
  };
}

export function editEvent({ actions, store }, eventId, values) {
  return actions.updateRecord('events', eventId, store.getRecord('events', eventId), values);
}

export function listTitles({ store }) {
  return store
    .listRecords('events')
    .map(({ title }) => title)
    .sort();
}
