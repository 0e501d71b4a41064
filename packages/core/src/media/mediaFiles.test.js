import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPatch } from '../operations/index.js';
import { getUnattachedMediaKeys } from './mediaFiles.js';

const MEDIA_KEY = 'agency/record/file.jpg';
const WITHOUT_PHOTO = { photoKeys: [] };
const WITH_PHOTO = { photoKeys: [MEDIA_KEY] };

function createUpdate(collection, before, after) {
  return { kind: 'update', collection, patch: createPatch(collection, before, after) };
}

test('a photo that the person lacks is unattached', () => {
  const operation = createUpdate('people', WITHOUT_PHOTO, WITH_PHOTO);
  assert.deepEqual(getUnattachedMediaKeys(operation, WITHOUT_PHOTO), [MEDIA_KEY]);
});

test('an attachment of an event that the device no longer holds is unattached', () => {
  const attachments = { file: { storageKey: MEDIA_KEY } };
  const operation = createUpdate('events', { attachments: {} }, { attachments });
  assert.deepEqual(getUnattachedMediaKeys(operation, undefined), [MEDIA_KEY]);
});

test('a photo that another operation attached is not unattached', () => {
  const operation = createUpdate('people', WITHOUT_PHOTO, WITH_PHOTO);
  assert.deepEqual(getUnattachedMediaKeys(operation, WITH_PHOTO), []);
});

test('a photo whose removal was refused is not unattached', () => {
  const operation = createUpdate('people', WITH_PHOTO, WITHOUT_PHOTO);
  assert.deepEqual(getUnattachedMediaKeys(operation, undefined), []);
});
