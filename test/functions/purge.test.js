import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { DAY_MS, getThumbnailKey, HOUR_MS, RETENTION_DAYS } from '@callboard/core/records';
import { Timestamp } from 'firebase-admin/firestore';
import {
  applyAs,
  auth,
  buildDelete,
  buildRestore,
  buildValues,
  callAs,
  createBackend,
  createIsolatedAgency,
  createMediaRecorder,
  firestore,
  listPathsContaining,
  seedLinkedRecords,
} from './support/index.js';

const CUTOFF = Date.now() - RETENTION_DAYS * DAY_MS;
const EXPIRED = { deleted: true, deletedAt: CUTOFF - HOUR_MS };
let agency, media;

beforeEach(async () => {
  media = createMediaRecorder();
  agency = await createIsolatedAgency();
});
afterEach(() => firestore.recursiveDelete(agency.ref));

const runPurge = (mediaStore = media) =>
  createBackend({ media: mediaStore }).functions.purgeExpiredRecords.run();

async function deleteAndExpire(collection, recordId) {
  await applyAs(agency.admin, buildDelete(collection, recordId));
  await agency.updateRecord(collection, recordId, EXPIRED);
}

test('only records deleted at least 30 days ago are purged', async () => {
  await agency.addEvent({ title: 'Expired' }, EXPIRED);
  await agency.addEvent({ title: 'Recent' }, { deleted: true, deletedAt: CUTOFF + HOUR_MS });
  await agency.addEvent({ title: 'Live' });
  await runPurge();
  assert.deepEqual((await agency.listRecords('events')).map(({ title }) => title).sort(), [
    'Live',
    'Recent',
  ]);
});

test('purgedThrough is the latest purged deletion and never decreases', async () => {
  await agency.addEvent({}, EXPIRED);
  await agency.addRecord('templates', buildValues('templates'), {
    deleted: true,
    deletedAt: CUTOFF - DAY_MS,
  });
  await runPurge();
  assert.equal((await agency.getAgency()).purgedThrough, EXPIRED.deletedAt);
});

test('an event is purged with its copies, logs, updates, replies and media', async () => {
  const { event, attachmentKey } = await seedLinkedRecords(agency);
  await deleteAndExpire('events', event.id);
  await runPurge();
  assert.deepEqual(await listPathsContaining(agency, event.id), []);
  assert.deepEqual(media.removedKeys, [attachmentKey, getThumbnailKey(attachmentKey)]);
});

test('a person is purged with their login, entries, book-outs, replies and photos', async () => {
  const { talent, photoKey } = await seedLinkedRecords(agency);
  await deleteAndExpire('people', talent.personId);
  await runPurge();
  assert.deepEqual(await listPathsContaining(agency, talent.personId), []);
  assert.deepEqual(media.removedKeys, [photoKey, getThumbnailKey(photoKey)]);
  await assert.rejects(auth.getUser(talent.id), { code: 'auth/user-not-found' });
});

test("purging a person keeps other people's entries", async () => {
  const { talent, client } = await seedLinkedRecords(agency);
  await deleteAndExpire('people', talent.personId);
  await runPurge();
  const collections = (await listPathsContaining(agency, client.id)).map(
    (path) => path.split('/')[0],
  );
  assert.deepEqual(collections, ['events', 'notificationLogs', 'people', 'templates']);
});

test('a second run changes nothing', async () => {
  const { talent } = await seedLinkedRecords(agency);
  await deleteAndExpire('people', talent.personId);
  const readState = async () => [
    await agency.getAgency(),
    await agency.listRecords('events'),
    [...media.removedKeys],
  ];
  await runPurge();
  const expected = await readState();
  await runPurge();
  assert.deepEqual(await readState(), expected);
});

test('more than one page of records is purged', async () => {
  await Promise.all(
    Array.from({ length: 201 }, () =>
      agency.addRecord('templates', buildValues('templates'), EXPIRED),
    ),
  );
  await runPurge();
  assert.deepEqual(await agency.listRecords('templates'), []);
});

async function failPurgeOfEvent() {
  const event = await agency.addEvent({}, EXPIRED);
  await agency.addAttachment(event);
  await assert.rejects(
    runPurge({ remove: () => Promise.reject(new Error('Store unavailable')) }),
    AggregateError,
  );
  return event;
}

test('a media failure leaves only its own record for the next run', async () => {
  await agency.addEvent({}, EXPIRED);
  const event = await failPurgeOfEvent();
  assert.deepEqual(
    (await agency.listRecords('events')).map(({ id }) => id),
    [event.id],
  );
  await runPurge();
  assert.deepEqual(await agency.listRecords('events'), []);
});

test('a partly purged record cannot be restored', async () => {
  const event = await failPurgeOfEvent();
  assert.deepEqual(await applyAs(agency.admin, buildRestore('events', event.id)), ['not_found']);
});

test('a recently closed agency is kept', async () => {
  await callAs(agency.admin, 'closeAgency');
  await runPurge();
  assert.equal((await agency.listRecords('people')).length, 1);
});

test('an agency closed 30 days ago is purged with its logins and media', async () => {
  const { talent, photoKey, attachmentKey } = await seedLinkedRecords(agency);
  await callAs(agency.admin, 'closeAgency');
  await agency.ref.update({ closedAt: Timestamp.fromMillis(EXPIRED.deletedAt) });
  await runPurge();
  const { users } = await auth.getUsers([{ uid: talent.id }, { uid: agency.admin.id }]);
  assert.deepEqual(
    [(await agency.ref.get()).exists, await agency.ref.listCollections(), users],
    [false, [], []],
  );
  assert.deepEqual(
    media.removedKeys,
    [photoKey, attachmentKey].flatMap((key) => [key, getThumbnailKey(key)]),
  );
});
