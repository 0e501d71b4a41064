import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { formatDemoLogins, seedDemoAgencyOnce } from './demo/index.js';
import { getAddresses, LOOPBACK_HOST, PORT_OFFSETS } from './stack/addresses.js';
import { startBackend } from './stack/backend.js';
import { fetchWebBundle, startMetro } from './stack/expo.js';
import { resolveFromRoot } from './stack/paths.js';
import { assertPortsFree } from './stack/prerequisites.js';
import { runScript } from './stack/runScript.js';
import { formatMessage } from './standIns/outbox.js';
import { watchPasswordResets } from './standIns/passwordResets.js';

const DATA_DIRECTORY = resolveFromRoot('dev/.data');

function printMessage(message) {
  console.log(formatMessage(message));
}

await runScript(async (onExit) => {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  const addresses = getAddresses(PORT_OFFSETS.dev);

  if (flags.reset) {
    // A running stack still uses the data directory.
    await assertPortsFree(addresses.ports, addresses.host);
    await rm(DATA_DIRECTORY, { recursive: true, force: true });
  }

  const backend = await startBackend(
    {
      addresses,
      bindHost: flags.lan ? '0.0.0.0' : LOOPBACK_HOST,
      dataDirectory: DATA_DIRECTORY,
      exportOnExit: true,
      onMessage: printMessage,
    },
    onExit,
  );
  watchPasswordResets({ authUrl: addresses.urls.auth, onMessage: printMessage }, onExit);
  const metro = await startMetro({ addresses, isLan: flags.lan }, onExit);
  await Promise.all([seedDemoAgencyOnce(addresses), fetchWebBundle(addresses.urls.web)]);

  console.log(`\nCallboard is ready at ${addresses.urls.web}\n\n${formatDemoLogins()}\n`);
  console.log('Mail, SMS and pushes are printed here. Ctrl-C saves the data and stops everything.');
  return Promise.race([backend.exited, metro.exited]);
});
