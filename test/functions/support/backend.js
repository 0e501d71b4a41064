// Runs the Functions in this process, in an emulator project of its own. No trigger fires there,
// so a test decides when triggers run, and a purge cannot reach another test file's data.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { createFunctions } from '@callboard/backend';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { addresses } from '../../support/index.js';

export const projectId = `demo-${randomUUID().slice(0, 8)}`;
process.env.GCLOUD_PROJECT = projectId;

after(() =>
  fetch(
    `${addresses.urls.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    { method: 'DELETE' },
  ),
);

/** Returns the Functions with `adapters`. An omitted adapter is not set up. */
export function createBackend(adapters) {
  const functions = createFunctions({
    mail: null,
    sms: null,
    push: null,
    media: null,
    ...adapters,
  });
  return {
    functions,
    callAs({ id, email, agencyId, signedInAt = Date.now() }, name, data) {
      const token = { email, agencyId, auth_time: Math.floor(signedInAt / 1000) };
      return functions[name].run({ auth: { uid: id, token }, data });
    },
  };
}

export const { functions, callAs } = createBackend();
export const auth = getAuth();
export const firestore = getFirestore();

/** Creates a login that belongs to no agency. */
export async function createLogin(email = `${randomUUID()}@callboard.test`) {
  const { uid } = await auth.createUser({ email });
  return { id: uid, email };
}

export function assertRejectsWith(promise, reason) {
  return assert.rejects(promise, { details: { reason } });
}

/** Resolves with 'ok' or the error's reason for each of `promises`, sorted. */
export async function collectOutcomes(promises) {
  const results = await Promise.allSettled(promises);
  return results
    .map(({ reason: error }) => (error ? (error.details?.reason ?? error.message) : 'ok'))
    .sort();
}

export function createMediaRecorder() {
  const removedKeys = [];
  return { removedKeys, remove: async (key) => void removedKeys.push(key) };
}
