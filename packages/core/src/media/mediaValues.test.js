import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRecord, checkOperation, createPatch } from '../operations/index.js';
import { getDefaultGrants } from '../permissions/index.js';
import { withDefaults } from '../records/index.js';
import {
  getOrderedMediaKeys,
  getUploadTargetError,
  getValuesWithoutMedia,
  getValuesWithUpload,
} from './index.js';

const admin = { id: 'admin', agencyId: 'a', role: 'admin', state: 'active' };
const upload = {
  id: 'new',
  collection: 'people',
  mediaKey: 'a/r/new.jpg',
  mime: 'image/jpeg',
  sizeBytes: 9,
};

function createRecord(collection, values) {
  return buildRecord(collection, 'r', withDefaults(collection, values), {
    agencyId: 'a',
    userId: 'admin',
    now: 0,
  });
}

const person = createRecord('people', {
  fullName: 'Amara',
  photoKeys: ['a/r/1.jpg', 'a/r/2.jpg'],
  coverPhotoKey: 'a/r/2.jpg',
});
const event = createRecord('events', { title: 'Shoot', typeId: 'shoot', start: 0, end: 1 });

for (const [collection, record] of Object.entries({ people: person, events: event })) {
  const values = getValuesWithUpload(record, { ...upload, collection });

  test(`adding an upload to ${collection} is a valid operation`, () => {
    const patch = createPatch(collection, record, values);
    const operation = { id: 'operation', kind: 'update', collection, recordId: 'r', patch };
    assert.equal(checkOperation({ account: admin, operation, record }), null);
  });

  test(`removing an image from ${collection} reverses adding it`, () => {
    const valuesWithout = getValuesWithoutMedia(
      collection,
      { ...record, ...values },
      upload.mediaKey,
    );
    assert.deepEqual({ ...record, ...values, ...valuesWithout }, record);
  });
}

test('the cover photo comes first', () => {
  assert.deepEqual(getOrderedMediaKeys('people', person), ['a/r/2.jpg', 'a/r/1.jpg']);
});

test('a cover that another device removed is ignored', () => {
  assert.deepEqual(getOrderedMediaKeys('people', { ...person, photoKeys: ['a/r/1.jpg'] }), [
    'a/r/1.jpg',
  ]);
});

test('a 21st photo is refused', () => {
  const photoKeys = Array.from({ length: 20 }, (_, index) => `a/r/${index}.jpg`);
  assert.match(getUploadTargetError(admin, upload, { ...person, photoKeys }), /at most 20 photos/);
  assert.equal(
    getUploadTargetError(admin, upload, { ...person, photoKeys: photoKeys.slice(1) }),
    null,
  );
});

test('a talent may upload only to their own profile', () => {
  const talent = {
    id: 'talent',
    role: 'talent',
    state: 'active',
    grants: getDefaultGrants('talent'),
  };
  assert.equal(getUploadTargetError({ ...talent, personId: 'r' }, upload, person), null);
  assert.match(
    getUploadTargetError({ ...talent, personId: 'other' }, upload, person),
    /permission/,
  );
});
