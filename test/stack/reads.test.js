import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACTIONS, AREAS } from '@callboard/core/permissions';
import { DAY_MS, HOUR_MS } from '@callboard/core/records';
import { selectEventChildren, selectRecord } from '@callboard/sync';
import { createTestAgency, getLocalTime, openSyncedDevice, waitUntil } from './support/index.js';

const waitForStoredCopy = ({ storage }) =>
  waitUntil(() => [...storage.values.values()].some((value) => /"lastSyncedAt":\d/.test(value)));

for (const scope of ['all', 'own']) {
  test(`the rules allow every on-demand query of scope ${scope}`, async (context) => {
    const agency = await createTestAgency();
    const grants = AREAS.map((area) => ({ area, actions: ACTIONS, scope }));
    const booker = await agency.addUser({ role: 'staff', grants });
    const metadata = { createdBy: booker.id, updatedAt: Date.now() - DAY_MS };
    const addOldEvent = (dayOffset, overrides) =>
      agency.addEvent({ start: getLocalTime(dayOffset, '10:00') }, { ...metadata, ...overrides });
    const inRange = await addOldEvent(-100);
    const linked = await addOldEvent(-400);
    const deleted = await addOldEvent(-700, { deleted: true, deletedAt: metadata.updatedAt });
    const { engine } = await openSyncedDevice(context, booker);
    assert.equal(engine.store.getRecords('events').size, 0);

    await engine.actions.loadEventRange(inRange.start, inRange.end);
    await engine.loadRecords([
      selectRecord('events', linked.id),
      selectRecord('events', 'absent'),
      selectEventChildren('replies', linked.id),
      selectEventChildren('notificationLogs', linked.id),
    ]);
    await engine.actions.loadDeletedEvents();

    assert.deepEqual(
      [...engine.store.getRecords('events').keys()],
      [inRange.id, linked.id, deleted.id],
    );
  });
}

test('pages neither skip nor repeat events that start at the same time', async (context) => {
  const agency = await createTestAgency();
  const events = await Promise.all(Array.from({ length: 5 }, () => agency.addEvent()));
  const { transport } = await openSyncedDevice(context, agency.admin);
  const query = {
    collection: 'events',
    filters: [],
    range: { field: 'start', from: 0, to: Infinity },
  };

  const firstPage = await transport.fetchQuery({ ...query, page: { size: 3, after: null } });
  const secondPage = await transport.fetchQuery({
    ...query,
    page: { size: 3, after: firstPage.at(-1) },
  });

  assert.deepEqual(
    [...firstPage, ...secondPage].map(({ id }) => id),
    events.map(({ id }) => id).sort(),
  );
});

test('a start without a connection keeps the records of a filtered source', async (context) => {
  const agency = await createTestAgency();
  const booker = await agency.addUser({
    role: 'staff',
    grants: [{ area: 'events', actions: ACTIONS, scope: 'own' }],
  });
  const event = await agency.addEvent({}, { createdBy: booker.id });
  const device = await openSyncedDevice(context, booker);
  await waitForStoredCopy(device);
  await device.stopApp();
  device.proxy.cutConnections();

  await device.startApp();
  await waitUntil(() => !device.engine.getStatus().isOnline);

  assert.equal(device.getRecord('events', event.id).title, event.title);
});

test('a warm start reads only the events that changed', async (context) => {
  const agency = await createTestAgency();
  const addOldEvent = () => agency.addEvent({}, { updatedAt: Date.now() - HOUR_MS });
  const [changedEvent] = await Promise.all(Array.from({ length: 5 }, addOldEvent));
  const readIds = [];
  function recordReads({ collection }, records) {
    if (collection === 'events') readIds.push(...records.map(({ id }) => id));
    return records;
  }
  const wrapTransport = (transport) => ({
    ...transport,
    fetchQuery: async (query) => recordReads(query, await transport.fetchQuery(query)),
    watchQuery: (query, observer) =>
      transport.watchQuery(query, {
        ...observer,
        onSnapshot: (snapshot) =>
          observer.onSnapshot({ ...snapshot, records: recordReads(query, snapshot.records) }),
      }),
  });
  const device = await openSyncedDevice(context, agency.admin, { wrapTransport });
  await waitForStoredCopy(device);
  await device.stopApp();
  await agency.updateRecord('events', changedEvent.id, { title: 'Changed' });
  readIds.length = 0;

  await device.startApp();
  await waitUntil(() => device.getRecord('events', changedEvent.id).title === 'Changed');

  assert.deepEqual(readIds, [changedEvent.id]);
});
