import { existsSync } from 'node:fs';
import which from 'which';
import { SetupError } from './runScript.js';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const LOOPBACK_ONLY_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
  // An offline Firestore client otherwise requests a test image from a Google host.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

/** The zone is never at UTC, so that a confusion of local time and UTC is visible all year. */
export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Rome',
};

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (executablePath && existsSync(executablePath)) return executablePath;
  throw new SetupError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.');
}

export function getChromiumLaunchOptions() {
  return { executablePath: findChromium(), args: LOOPBACK_ONLY_ARGS };
}
