import sirv from 'sirv';
import { startHttpServer } from './httpServer.js';
import { resolveFromRoot } from './paths.js';
import { SetupError } from './runScript.js';
import { spawnCommand } from './spawnCommand.js';
import { waitUntil } from './waitUntil.js';

const DEV_PROJECT_DIRECTORY = resolveFromRoot('dev/mobile');
const START_TIMEOUT_MS = 180_000;

function spawnExpo(args, { cwd, env }, onExit) {
  return spawnCommand('expo', args, { cwd, env: { EXPO_NO_TELEMETRY: '1', ...env } }, onExit);
}

async function isResponding(url) {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

/** Starts Metro for dev/mobile and resolves with `{ exited }`, a promise. */
export async function startMetro({ addresses: { ports, urls }, isLan }, onExit) {
  const loopbackEnvironment = {
    EXPO_OFFLINE: '1',
    // Makes `localhost` resolve to the address that the emulators listen on.
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
  };
  const expo = spawnExpo(
    ['start', '--port', String(ports.web), isLan ? '--lan' : '--localhost'],
    { cwd: DEV_PROJECT_DIRECTORY, env: isLan ? {} : loopbackEnvironment },
    onExit,
  );
  await waitUntil(() => expo.exitCode !== null || isResponding(`${urls.web}/status`), {
    timeoutMs: START_TIMEOUT_MS,
    description: 'Metro',
  });
  if (expo.exitCode !== null) throw new SetupError('Expo failed to start. See the error above.');
  return { exited: expo.then(({ exitCode }) => exitCode ?? 1) };
}

/** Resolves with `{ ok, text }`. Metro builds the bundle at its first request. */
export async function fetchWebBundle(webUrl) {
  const html = await (await fetch(webUrl, { headers: { accept: 'text/html' } })).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, webUrl));
  return { ok: response.ok, text: await response.text() };
}

/** Exports a minified web build of the Expo project in `projectDirectory`. */
export async function exportWebBuild(
  { projectDirectory = DEV_PROJECT_DIRECTORY, outputDirectory, extraArgs = [], env },
  onExit,
) {
  const { failed } = await spawnExpo(
    ['export', '--platform', 'web', '--output-dir', outputDirectory, ...extraArgs],
    { cwd: projectDirectory, env: { EXPO_OFFLINE: '1', ...env } },
    onExit,
  );
  if (failed) throw new SetupError(`The web export of ${projectDirectory} failed.`);
}

export function serveWebBuild({ buildDirectory, port, host }, onExit) {
  return startHttpServer(
    sirv(buildDirectory, { single: true, etag: true }),
    { port, host },
    onExit,
  );
}
