import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createStandInApp } from '../standIns/server/app.js';
import { startEmulators } from './emulators.js';
import { startHttpServer } from './httpServer.js';
import { assertEmulatorCommands, assertPortsFree } from './prerequisites.js';

/**
 * Starts the stand-in server and the emulators, and resolves with `{ exited }`, a promise.
 * Without `dataDirectory` they start empty and keep nothing.
 */
export async function startBackend(
  { addresses, bindHost = addresses.host, dataDirectory, onMessage, ...emulatorOptions },
  onExit,
) {
  assertEmulatorCommands();
  await assertPortsFree(addresses.ports, bindHost);

  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'callboard-'));
  onExit(() => rm(temporaryDirectory, { recursive: true, force: true }));

  const mediaDirectory = path.join(dataDirectory ?? temporaryDirectory, 'media');
  await startHttpServer(
    createStandInApp({ mediaDirectory, onMessage }),
    { port: addresses.ports.standIns, host: bindHost },
    onExit,
  );

  const importDirectory = dataDirectory && path.join(dataDirectory, 'emulators');
  return startEmulators(
    { addresses, bindHost, temporaryDirectory, importDirectory, ...emulatorOptions },
    onExit,
  );
}
