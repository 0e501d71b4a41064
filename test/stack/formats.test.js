import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readFormatOneFixture } from '../fixtures/formatFixture.js';
import { adminSdk, listRefusals, openSyncedDevice } from './support/index.js';

test('a format 1 queue is applied to format 1 Firestore data', async (context) => {
  const { agencyId, userId, documentsByPath, storage } = readFormatOneFixture(randomUUID());
  const batch = adminSdk.firestore.batch();
  for (const [path, data] of Object.entries(documentsByPath))
    batch.set(adminSdk.firestore.doc(path), data);
  await batch.commit();
  const user = { id: userId, agencyId, email: `${userId}@example.com`, password: randomUUID() };
  await adminSdk.auth.createUser({ uid: userId, email: user.email, password: user.password });
  await adminSdk.auth.setCustomUserClaims(userId, { agencyId, role: 'admin' });

  const device = await openSyncedDevice(context, user, { storage });

  const event = (await adminSdk.firestore.doc(`agencies/${agencyId}/events/lookbook`).get()).data();
  assert.deepEqual([event.title, event.custom], ['Spring lookbook', { rate: 300 }]);
  assert.deepEqual(listRefusals(device), [['deleted']]);
});
