import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { getThumbnailKey, LIMITS } from '../records/index.js';
import { createUploadQueue, removeMediaFiles } from './index.js';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
const PHOTO = { mime: 'image/jpeg', image: JPEG_BYTES, thumbnail: JPEG_BYTES };
const TARGET = { collection: 'people', recordId: 'amara' };

let storedUploads;
let remoteKeys;
let attachedKeys;
let storage;
let media;
let records;
let registerUpload;
let idCount;

const rejectPut = () => Promise.reject(new Error('Network request failed'));
const getStates = (queue) => queue.getUploads().map(({ state }) => state);

async function startQueue() {
  const queue = createUploadQueue({
    agencyId: 'agency',
    storage,
    media,
    registerUpload,
    discardFiles: (mediaKey) => removeMediaFiles(media, mediaKey),
    createId: () => `id${(idCount += 1)}`,
  });
  await queue.start(records);
  await flushPromises();
  return queue;
}

async function addPhoto(queue) {
  await queue.addUpload(TARGET, PHOTO);
  await flushPromises();
}

async function advanceTime(durationMs) {
  mock.timers.tick(durationMs);
  await flushPromises();
}

/** Makes the next `put` wait, and returns the function that completes it. */
function deferNextPut() {
  let resolvePut;
  media.put.mock.mockImplementationOnce(() => new Promise((resolve) => (resolvePut = resolve)));
  return async () => {
    resolvePut();
    await flushPromises();
  };
}

beforeEach(() => {
  mock.timers.enable({ apis: ['setTimeout'] });
  storedUploads = new Map();
  remoteKeys = new Set();
  attachedKeys = [];
  idCount = 0;
  registerUpload = mock.fn(async () => {});
  storage = {
    listManifests: async () => [...storedUploads.values()].map(({ manifest }) => manifest),
    saveUpload: async (manifest, files) => storedUploads.set(manifest.id, { manifest, files }),
    readFiles: async (id) => storedUploads.get(id)?.files ?? null,
    removeUpload: async (id) => storedUploads.delete(id),
  };
  media = {
    put: mock.fn(async (key) => remoteKeys.add(key)),
    remove: async (key) => remoteKeys.delete(key),
  };
  records = {
    getTargetError: mock.fn(() => null),
    attachUpload: mock.fn(async ({ mediaKey }) => attachedKeys.push(mediaKey)),
  };
});

afterEach(() => mock.timers.reset());

test('uploads the image and its thumbnail under the record prefix', async () => {
  await addPhoto(await startQueue());
  const [mediaKey] = attachedKeys;
  assert.match(mediaKey, /^agency\/amara\/[\w-]+\.jpg$/);
  assert.deepEqual([...remoteKeys], [getThumbnailKey(mediaKey), mediaKey]);
});

test('deletes the local copy after the key is written', async () => {
  const queue = await startQueue();
  await addPhoto(queue);
  assert.deepEqual([queue.getUploads().length, storedUploads.size], [0, 0]);
});

test('writes no key while only the thumbnail is uploaded', async () => {
  media.put.mock.mockImplementationOnce(rejectPut, 1);
  await addPhoto(await startQueue());
  assert.deepEqual(attachedKeys, []);
});

test('retries a failed upload with a doubling delay', async () => {
  media.put.mock.mockImplementation(rejectPut);
  await addPhoto(await startQueue());
  const attemptCounts = [];
  for (const durationMs of [2000, 3999, 1]) {
    await advanceTime(durationMs);
    attemptCounts.push(media.put.mock.callCount());
  }
  assert.deepEqual(attemptCounts, [2, 2, 3]);
});

test('retries an upload that never settles', async () => {
  deferNextPut();
  await addPhoto(await startQueue());
  await advanceTime(120_000);
  await advanceTime(2000);
  assert.equal(attachedKeys.length, 1);
});

test('a failed upload does not block the next one', async () => {
  media.put.mock.mockImplementationOnce(rejectPut);
  const queue = await startQueue();
  await addPhoto(queue);
  await addPhoto(queue);
  assert.deepEqual([attachedKeys.length, getStates(queue)], [1, ['failed']]);
});

test('completes an interrupted upload after a restart', async () => {
  deferNextPut();
  await addPhoto(await startQueue());
  await startQueue();
  assert.deepEqual([attachedKeys.length, remoteKeys.size], [1, 2]);
});

test('a stopped queue writes no key and keeps the upload', async () => {
  const completePut = deferNextPut();
  const queue = await startQueue();
  await addPhoto(queue);
  queue.stop();
  await completePut();
  assert.deepEqual([attachedKeys.length, storedUploads.size], [0, 1]);
});

test('sends nothing for a record that cannot take the upload', async () => {
  records.getTargetError.mock.mockImplementation(() => 'This no longer exists');
  const queue = await startQueue();
  await addPhoto(queue);
  const [{ state, message }] = queue.getUploads();
  assert.deepEqual([state, message, remoteKeys.size], ['refused', 'This no longer exists', 0]);
});

test('a refused upload waits for a manual retry', async () => {
  records.attachUpload.mock.mockImplementationOnce(() => Promise.reject(new Error('Refused')));
  const queue = await startQueue();
  await addPhoto(queue);
  await advanceTime(600_000);
  assert.deepEqual(getStates(queue), ['refused']);

  queue.retryUpload(queue.getUploads()[0].id);
  await flushPromises();
  assert.equal(attachedKeys.length, 1);
});

test('no file is stored before the server has registered the upload', async () => {
  registerUpload.mock.mockImplementationOnce(() => Promise.reject(new Error('Offline')));
  const queue = await startQueue();
  await addPhoto(queue);
  assert.deepEqual([getStates(queue), remoteKeys.size], [['failed'], 0]);
});

test('discarding an upload in flight leaves no file and no key', async () => {
  const completePut = deferNextPut();
  const queue = await startQueue();
  await addPhoto(queue);
  await queue.discardUpload(queue.getUploads()[0].id);
  await completePut();
  assert.deepEqual([attachedKeys.length, remoteKeys.size, storedUploads.size], [0, 0, 0]);
});

test('discarding in one tab keeps the files that another tab has attached', async () => {
  const completePut = deferNextPut();
  const firstTabQueue = await startQueue();
  await addPhoto(firstTabQueue);
  await startQueue();
  await firstTabQueue.discardUpload(firstTabQueue.getUploads()[0].id);
  await completePut();
  assert.deepEqual([attachedKeys.length, remoteKeys.size], [1, 2]);
});

test('refuses content that is not JPEG or PNG', async () => {
  const queue = await startQueue();
  const image = new TextEncoder().encode('GIF89a');
  await assert.rejects(queue.addUpload(TARGET, { ...PHOTO, image }), /JPEG and PNG/);
});

test('refuses a file over 10 MB', async () => {
  const queue = await startQueue();
  const image = new Uint8Array(LIMITS.photoBytes + 1);
  image.set(JPEG_BYTES);
  await assert.rejects(queue.addUpload(TARGET, { ...PHOTO, image }), /10 MB/);
});

test('reports full storage instead of accepting the photo', async () => {
  storage.saveUpload = () => Promise.reject(new Error('ENOSPC'));
  const queue = await startQueue();
  await assert.rejects(queue.addUpload(TARGET, PHOTO), /Free some space/);
  assert.deepEqual(queue.getUploads(), []);
});
