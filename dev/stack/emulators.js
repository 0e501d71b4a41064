import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { getStackEnvironment, LOOPBACK_HOST, PROJECT_ID } from './addresses.js';
import { resolveFromRoot, ROOT_DIRECTORY } from './paths.js';
import { SetupError } from './runScript.js';
import { waitUntil } from './waitUntil.js';

const START_TIMEOUT_MS = 300_000;

/** firebase.json names the production bundle, so that `firebase deploy` cannot ship a stand-in. */
async function writeEmulatorConfig({ portOffset, ports }, bindHost) {
  const config = JSON.parse(await readFile(resolveFromRoot('firebase.json'), 'utf8'));
  config.functions.source = 'dev/backend';
  for (const name of ['auth', 'firestore', 'functions']) {
    config.emulators[name] = { host: bindHost, port: ports[name] };
  }
  for (const name of ['hub', 'logging', 'eventarc', 'tasks']) {
    config.emulators[name] = { host: LOOPBACK_HOST, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebsocket;

  // The CLI rejects paths outside the directory of its configuration file.
  const configFile = resolveFromRoot(`firebase.${portOffset}.local.json`);
  await writeFile(configFile, JSON.stringify(config));
  return configFile;
}

/** The CLI keeps running when the Functions source fails to load. */
async function assertFunctionsLoaded({ urls }) {
  const { backends } = await (await fetch(`${urls.functions}/backends`)).json();
  if (backends[0].functionTriggers.length === 0) {
    throw new SetupError('The Functions in dev/backend failed to load. See the error above.');
  }
}

/**
 * Starts the Auth, Firestore and Functions emulators and resolves with `{ exited }`, a promise.
 * Data is loaded from `importDirectory`, and saved there on exit if `exportOnExit` is true.
 */
export async function startEmulators(
  { addresses, bindHost, temporaryDirectory, importDirectory, exportOnExit, withFunctions = true },
  onExit,
) {
  const configFile = await writeEmulatorConfig(addresses, bindHost);
  onExit(() => rm(configFile, { force: true }));
  if (importDirectory) await mkdir(importDirectory, { recursive: true });
  const hasData =
    importDirectory && existsSync(path.join(importDirectory, 'firebase-export-metadata.json'));
  const readyFile = path.join(temporaryDirectory, 'ready');

  console.log('Starting the Firebase emulators...');
  const cli = execa(
    'firebase',
    [
      'emulators:exec',
      'node dev/stack/keepAlive.js',
      `--only=auth,firestore${withFunctions ? ',functions' : ''}`,
      `--project=${PROJECT_ID}`,
      `--config=${configFile}`,
      '--log-verbosity=QUIET',
      ...(hasData ? [`--import=${importDirectory}`] : []),
      ...(exportOnExit ? [`--export-on-exit=${importDirectory}`] : []),
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...getStackEnvironment(addresses),
        CALLBOARD_READY_FILE: readyFile,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        NO_UPDATE_NOTIFIER: '1',
        // The CLI finds its hub through a file in TMPDIR, which stacks must not share.
        TMPDIR: temporaryDirectory,
      },
      stdio: ['pipe', 'inherit', 'inherit'],
      // Keeps Ctrl-C from reaching the CLI: a second SIGINT would make it skip the export.
      detached: true,
      reject: false,
    },
  );
  onExit(async () => {
    cli.stdin.end();
    await cli;
  });

  await waitUntil(() => existsSync(readyFile) || cli.exitCode !== null, {
    timeoutMs: START_TIMEOUT_MS,
    description: 'the Firebase emulators',
  });
  if (cli.exitCode !== null) {
    throw new SetupError('The Firebase emulators failed to start. See the error above.');
  }
  if (withFunctions) await assertFunctionsLoaded(addresses);
  return { exited: cli.then(({ exitCode }) => exitCode ?? 1) };
}
