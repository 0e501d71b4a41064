import assert from 'node:assert/strict';
import { test } from 'node:test';
import { execa } from 'execa';
import { LOOPBACK_HOST } from './addresses.js';
import { startHttpServer } from './httpServer.js';
import { resolveFromRoot } from './paths.js';
import { assertPortsFree } from './prerequisites.js';

test('a busy port is reported with its number and service', async (context) => {
  const server = await startHttpServer(
    () => {},
    { port: 0, host: LOOPBACK_HOST },
    (close) => context.after(close),
  );
  const { port } = server.address();
  await assert.rejects(assertPortsFree({ firestore: port }, LOOPBACK_HOST), {
    message: `Port ${port} (firestore) is in use. Stop the process that listens on it.`,
  });
});

test('a missing Firebase CLI stops the dev script with one line', async () => {
  const { exitCode, stderr } = await execa(process.execPath, [resolveFromRoot('dev/start.js')], {
    env: { PATH: '' },
    lines: true,
    reject: false,
  });
  assert.equal(exitCode, 1);
  assert.deepEqual(stderr, [
    'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
  ]);
});
