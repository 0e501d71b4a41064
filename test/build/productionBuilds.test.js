// `npm run build` runs this on its output.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { LOGINS, TALENTS } from '@callboard/dev/demo/people';
import { SEED_PASSWORD } from '@callboard/dev/seed/seedAgency';
import { FIREBASE_OPTIONS } from '@callboard/dev/stack/addresses';
import { resolveFromRoot } from '@callboard/dev/stack/paths';

const DEV_SOURCE_DIRECTORIES = ['dev/demo', 'dev/seed', 'dev/stack', 'dev/standIns', 'dev/mobile'];

/** String literals survive minification, so each one identifies a module of dev/ in a bundle. */
const DEV_MARKERS = [
  ...Object.values(FIREBASE_OPTIONS),
  ...LOGINS.map(({ email }) => email),
  ...TALENTS.map(({ fullName }) => fullName),
  SEED_PASSWORD,
  'North Studio',
  'CALLBOARD_PORT_OFFSET',
  'responded with HTTP',
  '/outbox',
  'dev-push-token',
  'dev-media',
];

/** Every bundle contains this message, which shows that the test reads real application code. */
const PRODUCTION_MARKER = 'Account disabled, contact your agency';

const BUILD_DIRECTORIES = {
  iOS: 'apps/mobile/dist/_expo/static/js/ios',
  Android: 'apps/mobile/dist/_expo/static/js/android',
  web: 'apps/mobile/dist/_expo/static/js/web',
  Functions: 'apps/backend/dist',
};

async function readDirectoryText(directory) {
  const entries = await readdir(resolveFromRoot(directory), { withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  const texts = await Promise.all(
    files.map(({ parentPath, name }) => readFile(path.join(parentPath, name), 'utf8')),
  );
  return texts.join('\n');
}

function findDevMarkers(text) {
  return DEV_MARKERS.filter((marker) => text.includes(marker));
}

test('every marker occurs in dev/', async () => {
  const texts = await Promise.all(DEV_SOURCE_DIRECTORIES.map(readDirectoryText));
  assert.deepEqual(findDevMarkers(texts.join('\n')), DEV_MARKERS);
});

for (const [name, directory] of Object.entries(BUILD_DIRECTORIES)) {
  test(`the ${name} build contains no stand-in, demo record or test login`, async () => {
    const text = await readDirectoryText(directory);
    assert.ok(text.includes(PRODUCTION_MARKER), `${directory} contains no application code`);
    assert.deepEqual(findDevMarkers(text), []);
  });
}
