// Usage: node test/support/withStack.js [--web] COMMAND...
// Runs COMMAND against empty emulators. `--web` also exports and serves the dev entry's web build.
import { getAddresses, getStackEnvironment, PORT_OFFSETS } from '@callboard/dev/stack/addresses';
import { startBackend } from '@callboard/dev/stack/backend';
import { findChromium } from '@callboard/dev/stack/chromium';
import { exportWebBuild, serveWebBuild } from '@callboard/dev/stack/expo';
import { resolveFromRoot } from '@callboard/dev/stack/paths';
import { runScript } from '@callboard/dev/stack/runScript';
import { spawnCommand } from '@callboard/dev/stack/spawnCommand';

async function startWebBuild({ host, ports }, onExit) {
  const buildDirectory = resolveFromRoot('dev/mobile/dist/test');
  await exportWebBuild({ outputDirectory: buildDirectory }, onExit);
  await serveWebBuild({ buildDirectory, port: ports.web, host }, onExit);
}

await runScript(async (onExit) => {
  const needsWeb = process.argv[2] === '--web';
  const [command, ...args] = process.argv.slice(needsWeb ? 3 : 2);
  const reusesDevStack = process.env.CALLBOARD_REUSE_DEV === '1';
  const addresses = getAddresses(reusesDevStack ? PORT_OFFSETS.dev : PORT_OFFSETS.test);
  const env = {
    ...getStackEnvironment(addresses),
    ...(needsWeb && { CHROMIUM_PATH: findChromium() }),
  };

  if (!reusesDevStack) {
    await startBackend({ addresses }, onExit);
    if (needsWeb) await startWebBuild(addresses, onExit);
  }

  const { exitCode } = await spawnCommand(command, args, { env }, onExit);
  return exitCode ?? 1;
});
