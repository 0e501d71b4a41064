import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire, isBuiltin } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { adminSdk, createTestAgency } from '../support/index.js';

const backendDirectory = path.join(import.meta.dirname, '../../apps/backend');
const outputDirectory = path.join(backendDirectory, 'dist');
const require = createRequire(import.meta.url);

execFileSync(process.execPath, ['build.js'], { cwd: backendDirectory, stdio: 'pipe' });
const bundle = require(outputDirectory);
const source = readFileSync(require.resolve(outputDirectory), 'utf8');

test('the bundle creates an agency', async () => {
  const { uid, email } = await adminSdk.auth.createUser({
    email: `${randomUUID()}@callboard.test`,
  });
  const { agencyId } = await bundle.createAgency.run({
    auth: { uid, token: { email } },
    data: { agencyName: 'Bundled Agency', fullName: 'Ingrid Holm' },
  });
  assert.equal(
    (await adminSdk.firestore.doc(`agencies/${agencyId}`).get()).get('name'),
    'Bundled Agency',
  );
});

test('the bundle validates operations with the bundled core', async () => {
  const { id: agencyId, admin } = await createTestAgency();
  const operation = {
    id: 'rename',
    kind: 'update',
    collection: 'eventTypes',
    recordId: 'shoot',
    patch: [{ action: 'set', path: ['name'], value: '' }],
  };
  const { results } = await bundle.applyOperations.run({
    auth: { uid: admin.id, token: { agencyId } },
    data: { operations: [operation] },
  });
  assert.equal(results[0].message, 'Name is required');
});

test('the manifest lists exactly the packages that the bundle requires', () => {
  const specifiers = [...source.matchAll(/\brequire\("([^"]+)"\)/g)].map(
    ([, specifier]) => specifier,
  );
  const packageNames = specifiers
    .filter((specifier) => !isBuiltin(specifier))
    .map((specifier) => specifier.split('/')[0]);
  const { dependencies } = require(path.join(outputDirectory, 'package.json'));
  assert.deepEqual(new Set(packageNames), new Set(Object.keys(dependencies)));
});
