import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { HOUR_MS } from '../records/index.js';
import { createUrlCache } from './index.js';

function createSigningStore() {
  let signatureCount = 0;
  return { getUrl: mock.fn(async (key) => `${key}?signature=${(signatureCount += 1)}`) };
}

test('concurrent loads share one request', async () => {
  const cache = createUrlCache(createSigningStore());
  const urls = await Promise.all([cache.loadUrl('a.jpg'), cache.loadUrl('a.jpg')]);
  assert.deepEqual(urls, ['a.jpg?signature=1', 'a.jpg?signature=1']);
});

test('an old URL is requested again', async (context) => {
  context.mock.timers.enable({ apis: ['Date'] });
  const cache = createUrlCache(createSigningStore());
  await cache.loadUrl('a.jpg');
  context.mock.timers.tick(HOUR_MS);
  assert.equal(await cache.loadUrl('a.jpg'), 'a.jpg?signature=2');
});

test('a failure is not cached', async () => {
  const media = createSigningStore();
  media.getUrl.mock.mockImplementationOnce(() => Promise.reject(new Error('Offline')));
  const cache = createUrlCache(media);
  await assert.rejects(cache.loadUrl('a.jpg'));
  assert.equal(await cache.loadUrl('a.jpg'), 'a.jpg?signature=1');
});
