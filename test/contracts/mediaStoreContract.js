// The harness is:
//   store            the adapter
//   readBytes(url)   resolves with the bytes at `url`, or null if there are none
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createMediaKey, getThumbnailKey } from '@callboard/core/records';

const ALL_BYTE_VALUES = Array.from({ length: 256 }, (_, value) => value);
const JPEG_FILE = {
  mime: 'image/jpeg',
  bytes: Uint8Array.of(0xff, 0xd8, 0xff, ...ALL_BYTE_VALUES),
};
const PNG_FILE = {
  mime: 'image/png',
  bytes: Uint8Array.of(0x89, 0x50, 0x4e, 0x47, ...ALL_BYTE_VALUES),
};

function createKey({ mime }) {
  return createMediaKey({ agencyId: 'contract', recordId: 'record', fileId: randomUUID(), mime });
}

async function putNewFile(store, file) {
  const key = createKey(file);
  await store.put(key, file);
  return key;
}

async function assertStored({ store, readBytes }, key, expectedFile) {
  const bytes = await readBytes(await store.getUrl(key));
  assert.deepEqual(bytes && [...bytes], [...expectedFile.bytes]);
}

export const MEDIA_STORE_CONTRACT = {
  async 'serves the bytes of a JPEG'(harness) {
    await assertStored(harness, await putNewFile(harness.store, JPEG_FILE), JPEG_FILE);
  },
  async 'serves the bytes of a PNG'(harness) {
    await assertStored(harness, await putNewFile(harness.store, PNG_FILE), PNG_FILE);
  },
  async 'accepts a thumbnail key'(harness) {
    const key = getThumbnailKey(createKey(PNG_FILE));
    await harness.store.put(key, JPEG_FILE);
    await assertStored(harness, key, JPEG_FILE);
  },
  async 'accepts a repeated put, as a retried upload sends'(harness) {
    const key = await putNewFile(harness.store, JPEG_FILE);
    await harness.store.put(key, JPEG_FILE);
    await assertStored(harness, key, JPEG_FILE);
  },
  async 'stops serving a removed key'({ store, readBytes }) {
    const key = await putNewFile(store, JPEG_FILE);
    const url = await store.getUrl(key);
    await store.remove(key);
    assert.equal(await readBytes(url), null);
  },
  async 'keeps other keys when one is removed'(harness) {
    const keptKey = await putNewFile(harness.store, JPEG_FILE);
    await harness.store.remove(await putNewFile(harness.store, JPEG_FILE));
    await assertStored(harness, keptKey, JPEG_FILE);
  },
  async 'removes an absent key without an error'({ store }) {
    await assert.doesNotReject(store.remove(createKey(JPEG_FILE)));
  },
};
