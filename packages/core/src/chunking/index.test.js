import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapInChunks } from './index.js';

/** Returns a mapper under which each item takes a second on the mocked clock. */
function createSlowMapper({ mock }, log) {
  mock.timers.enable({ apis: ['Date'] });
  return (item) => {
    mock.timers.tick(1000);
    log.push(item);
    return item * 2;
  };
}

test('lets timers run between chunks', async (context) => {
  const log = [];
  setTimeout(() => log.push('timer'), 0);
  assert.deepEqual(await mapInChunks([1, 2], createSlowMapper(context, log)), [2, 4]);
  assert.deepEqual(log, [1, 'timer', 2]);
});

test('stops at the next chunk when aborted', async (context) => {
  const log = [];
  await assert.rejects(
    mapInChunks([1, 2], createSlowMapper(context, log), AbortSignal.abort()),
    /aborted/,
  );
  assert.deepEqual(log, [1]);
});
