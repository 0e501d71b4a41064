import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDefaultGrants } from '@callboard/core/permissions';
import { createParticipant, DAY_MS, WRITABLE_COLLECTIONS } from '@callboard/core/records';
import {
  applyAs,
  assertRejectsWith,
  buildCreate,
  callAs,
  createIsolatedAgency,
  seedLinkedRecords,
} from './support/index.js';

const agency = await createIsolatedAgency();
const { admin } = agency;
const { talent, client } = await seedLinkedRecords(agency);

test('exportAgency returns every record once across its pages', async () => {
  for (let callIndex = 0; callIndex < 5; callIndex += 1) {
    await applyAs(admin, ...Array.from({ length: 100 }, () => buildCreate('people')));
  }
  const exported = {};
  let cursor = null;
  do {
    const page = await callAs(admin, 'exportAgency', { cursor });
    (exported[page.collection] ??= []).push(...page.records);
    cursor = page.nextCursor;
  } while (cursor);

  const expected = { agency: [await agency.getAgency()] };
  for (const collection of ['accounts', 'notificationLogs', ...WRITABLE_COLLECTIONS]) {
    expected[collection] = await agency.listRecords(collection);
  }
  assert.deepEqual(exported, expected);
});

test('exportPerson returns each kind of record about the person', async () => {
  const { person, account, events, bookOuts, replies, notices } = await callAs(
    admin,
    'exportPerson',
    { personId: talent.personId },
  );
  assert.deepEqual([person.notes, account.email], ['Prefers mornings', talent.email]);
  assert.deepEqual(
    [events, bookOuts, replies, notices].map(({ length }) => length),
    [1, 1, 1, 1],
  );
});

test('exportPerson names no other participant', async () => {
  const exported = await callAs(admin, 'exportPerson', { personId: talent.personId });
  assert.ok(!JSON.stringify(exported).includes(client.id));
});

test('exports need the admin role, whatever the grants', async () => {
  const booker = await agency.addUser({ role: 'staff', grants: getDefaultGrants('admin') });
  await assertRejectsWith(callAs(booker, 'exportAgency'), 'forbidden');
  await assertRejectsWith(callAs(booker, 'exportPerson', { personId: client.id }), 'forbidden');
});

test('countPersonEvents includes old events, but not deleted events or releases', async () => {
  const person = await agency.addPerson({ fullName: 'Mei Tanaka' });
  await agency.addEvent({ people: [person] });
  await agency.addEvent({ people: [person], status: 'cancelled' });
  await agency.addEvent({ people: [person], start: Date.now() - 900 * DAY_MS });
  await agency.addEvent({ people: [person] }, { deleted: true, deletedAt: Date.now() });
  await agency.addEvent({
    participants: { [person.id]: createParticipant('talent', { booking: 'released' }) },
  });
  assert.deepEqual(await callAs(admin, 'countPersonEvents', { personId: person.id }), { count: 3 });
});

test('countPersonEvents needs the right to delete the person', async () => {
  await assertRejectsWith(
    callAs(talent, 'countPersonEvents', { personId: client.id }),
    'forbidden',
  );
});
