import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEngineFixture, editEvent, listTitles } from './support/engineFixture.js';

/** Returns a factory of `tabs` that share one lock and one channel. */
function createBrowser() {
  let connections = [];
  return function createTabs() {
    let ownConnection;
    return {
      connect(connection) {
        ownConnection = connection;
        connections.push(connection);
        connections[0].onLeadership();
        return () => {
          connections = connections.filter((other) => other !== connection);
          connections[0]?.onLeadership();
        };
      },
      postMessage(message) {
        for (const other of connections) {
          if (other !== ownConnection) other.onMessage(structuredClone(message));
        }
      },
    };
  };
}

async function openTwoTabs() {
  const fixture = createEngineFixture();
  const createTabs = createBrowser();
  const event = fixture.addEvent(1);
  const followerKeys = [];
  function setMany(entries) {
    followerKeys.push(...entries.map(([key]) => key));
    return fixture.storage.setMany(entries);
  }
  const leader = await fixture.startEngine({ tabs: createTabs() });
  const follower = await fixture.startEngine({
    tabs: createTabs(),
    storage: { ...fixture.storage, setMany },
  });
  return { ...fixture, event, leader, follower, followerKeys };
}

test("the leader sends a second tab's edit", async () => {
  const { server, event, follower, waitUntilIdle } = await openTwoTabs();
  follower.transport.sendOperations = () => assert.fail('The follower sent the queue');
  await editEvent(follower, event.id, { title: 'Second tab' });
  await waitUntilIdle();
  assert.equal(server.getRecord('events', event.id).title, 'Second tab');
  assert.equal(follower.getStatus().pendingCount, 0);
});

test('a second tab writes only queue entries', async () => {
  const { event, follower, followerKeys, waitUntilIdle } = await openTwoTabs();
  await editEvent(follower, event.id, { title: 'Second tab' });
  await waitUntilIdle();
  assert.deepEqual(
    followerKeys.map((key) => key.includes('/queue/')),
    [true],
  );
});

test('offline edits from two tabs keep their order after a restart', async () => {
  const { network, event, leader, follower, startEngine, waitUntilIdle } = await openTwoTabs();
  network.setOnline(false);
  for (const [index, tab] of [leader, leader, follower].entries()) {
    await editEvent(tab, event.id, { title: `Edit ${index}` });
    await waitUntilIdle();
  }
  await Promise.all([leader.stop(), follower.stop()]);
  assert.deepEqual(listTitles(await startEngine()), ['Edit 2']);
});

test('the second tab sends the queue and stores the copy after the leader closes', async () => {
  const { network, event, leader, follower, startEngine, waitUntilIdle } = await openTwoTabs();
  network.setOnline(false);
  await editEvent(leader, event.id, { title: 'First tab' });
  await leader.stop();
  network.setOnline(true);
  await waitUntilIdle();
  await follower.stop();
  network.setOnline(false);

  const reopened = await startEngine();
  assert.deepEqual(listTitles(reopened), ['First tab']);
  assert.equal(reopened.getStatus().pendingCount, 0);
});

test("a second tab's unsent edit to an older event shows after a restart", async () => {
  const { network, leader, follower, addEvent, startEngine, waitUntilIdle } = await openTwoTabs();
  const { id, start, end } = addEvent(-200);
  await follower.actions.loadEventRange(start, end);
  network.setOnline(false);
  await editEvent(follower, id, { title: 'Second tab' });
  await waitUntilIdle();
  await Promise.all([leader.stop(), follower.stop()]);
  assert.deepEqual(listTitles(await startEngine()), ['Day 1', 'Second tab']);
});
