import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { DAY_MS, getThumbnailKey, RETENTION_DAYS } from '@callboard/core/records';
import { Timestamp } from 'firebase-admin/firestore';
import {
  assertRejectsWith,
  callAs,
  createBackend,
  createIsolatedAgency,
  createMediaRecorder,
  firestore,
} from './support/index.js';

let agency, media, person, mediaKey, fileKeys;

beforeEach(async () => {
  media = createMediaRecorder();
  agency = await createIsolatedAgency();
  person = await agency.addPerson({ fullName: 'Amara Okafor' });
  mediaKey = agency.createMediaKey(person.id);
  fileKeys = [mediaKey, getThumbnailKey(mediaKey)];
  await callAs(agency.admin, 'registerUpload', { collection: 'people', mediaKey });
});
afterEach(() => firestore.recursiveDelete(agency.ref));

const discardUpload = (caller = agency.admin) =>
  callAs(caller, 'discardUploads', { mediaKeys: [mediaKey] });

const runPurge = () => createBackend({ media }).functions.purgeExpiredRecords.run();

async function backdateField(ref, field, dayCount) {
  const time = (await ref.get()).get(field).toMillis();
  await ref.update({ [field]: Timestamp.fromMillis(time - dayCount * DAY_MS) });
}

async function discardUploadYesterday() {
  await discardUpload();
  const [uploadRef] = await agency.ref.collection('uploads').listDocuments();
  await backdateField(uploadRef, 'deletedAt', 1);
}

test('the purge removes the files of a discarded upload once', async () => {
  await discardUploadYesterday();
  await runPurge();
  await runPurge();
  assert.deepEqual(media.removedKeys, fileKeys);
});

test('the purge waits for requests that were in flight at the discard', async () => {
  await discardUpload();
  await runPurge();
  assert.deepEqual(media.removedKeys, []);
});

test('the purge keeps a discarded upload whose operation was applied', async () => {
  await discardUploadYesterday();
  await agency.updateRecord('people', person.id, { photoKeys: [mediaKey] });
  await runPurge();
  assert.deepEqual(media.removedKeys, []);
});

test('the purge keeps an upload that an offline device can still attach', async () => {
  await runPurge();
  assert.deepEqual(media.removedKeys, []);
});

test('erasing a person removes a photo that was never attached', async () => {
  await createBackend({ media }).callAs(agency.admin, 'erasePerson', { personId: person.id });
  assert.deepEqual(media.removedKeys, fileKeys);
});

test('purging a closed agency removes a photo that was never attached', async () => {
  await callAs(agency.admin, 'closeAgency');
  await backdateField(agency.ref, 'closedAt', RETENTION_DAYS + 1);
  await runPurge();
  assert.deepEqual(media.removedKeys, fileKeys);
});

test("a member of another agency cannot register or discard this agency's key", async () => {
  const { admin: outsider } = await createIsolatedAgency();
  await assertRejectsWith(discardUpload(outsider), 'forbidden');
  await assertRejectsWith(
    callAs(outsider, 'registerUpload', { collection: 'people', mediaKey }),
    'forbidden',
  );
});
