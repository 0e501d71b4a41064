import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createIsolatedAgency, firestore, functions } from './support/index.js';

/** Adds an account with `pushTokens` to a new agency. Its trigger runs only on `runTrigger`. */
async function addAccount(pushTokens) {
  const agency = await createIsolatedAgency();
  const { id } = await agency.addUser({ role: 'talent', pushTokens });
  const settingsRef = firestore.doc(`${agency.ref.path}/accounts/${id}/private/push`);
  const data = { before: { exists: false }, after: await settingsRef.get() };
  return {
    runTrigger: () => functions.onPushSettingsWritten.run({ params: {}, data }),
    readTokens: async () => (await settingsRef.get()).get('pushTokens'),
  };
}

test("registering a device removes only that device's token from its previous user", async () => {
  const [phoneToken, tabletToken] = [randomUUID(), randomUUID()];
  const previousAccount = await addAccount([phoneToken, tabletToken]);
  const nextAccount = await addAccount([phoneToken]);

  await nextAccount.runTrigger();

  assert.deepEqual(await previousAccount.readTokens(), [tabletToken]);
});

test("a delayed trigger for the previous user does not remove the next user's token", async () => {
  const phoneToken = randomUUID();
  const previousAccount = await addAccount([phoneToken]);
  const nextAccount = await addAccount([phoneToken]);

  await previousAccount.runTrigger();

  assert.deepEqual(await nextAccount.readTokens(), [phoneToken]);
});
