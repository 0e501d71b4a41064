import assert from 'node:assert/strict';
import {
  getVisibility,
  isInWindow,
  MODEL_COLLECTIONS,
  pickModelFields,
  replayCommits,
} from './model.js';

const describeSave = ({ device, token, intent }) =>
  `${token} (${intent.kind} of ${intent.recordId} on ${device.name})`;

/** Every saved edit was applied once, or is listed as refused with its values, or was discarded. */
export function checkExactlyOnce({ ledger, devices }) {
  const listedEntries = new Map();
  for (const { name, engine } of devices) {
    assert.equal(engine.getStatus().pendingCount, 0, `Unsent: ${name} still has pending edits`);
    for (const entry of engine.getQueueSummary().refusedGroups.flat()) {
      listedEntries.set(ledger.getSave(entry.operation.id), entry);
    }
  }
  for (const save of ledger.saves) {
    const commitCount = save.commitIndexes.length;
    const entry = listedEntries.get(save);
    assert.ok(commitCount <= 1, `Applied twice: ${describeSave(save)}`);
    if (save.outcome === 'rejected')
      assert.equal(commitCount, 0, `Applied after Save failed: ${describeSave(save)}`);
    if (save.outcome === 'saved')
      assert.ok(commitCount === 1 || entry || save.isDiscarded, `Lost: ${describeSave(save)}`);
    if (save.isDiscarded)
      assert.equal(commitCount, 0, `Applied after Discard: ${describeSave(save)}`);
    if (!entry) continue;
    assert.ok(entry.refusal.message, `No reason: ${describeSave(save)}`);
    assert.ok(commitCount === 0, `Applied but listed as refused: ${describeSave(save)}`);
    assert.equal(
      JSON.stringify(entry.operation).includes(`"${save.token}"`),
      save.hasText,
      `Text lost: ${describeSave(save)}`,
    );
  }
}

/** One device's edits commit in the order in which they were saved or retried. */
export function checkOrder({ ledger }) {
  const commits = ledger.commits.filter((save) => save !== 'purge');
  commits.forEach((save, index) => {
    const overtakingSave = commits
      .slice(0, index)
      .find((earlier) => earlier.device === save.device && earlier.order > save.order);
    assert.ok(
      !overtakingSave,
      `Out of order: ${describeSave(save)} after ${overtakingSave?.token}`,
    );
  });
}

/** The server holds the model's records, so edits to different fields all survived. */
export function checkServerRecords({ ledger, server, initialRecords }) {
  const expectedRecords = replayCommits(initialRecords, ledger.commits);
  const actualRecords = MODEL_COLLECTIONS.flatMap(server.listRecords);
  assert.deepEqual(
    Object.fromEntries(actualRecords.map((record) => [record.id, pickModelFields(record)])),
    Object.fromEntries([...expectedRecords].map(([id, record]) => [id, pickModelFields(record)])),
  );
}

function summarizeRecord(record, visibility) {
  if (!record || !visibility) return undefined;
  // A shared copy holds only part of the other participants' entries.
  const { participants, ...sharedFields } = pickModelFields(record);
  return visibility === 'copy' ? sharedFields : record;
}

/** The device holds all that it may view inside the window, nothing else, and nothing stale. */
export function checkDeviceRecords({ server, clock }, { name, userId, personId, engine }) {
  const viewer = {
    account: server.getRecord('accounts', userId),
    ownPerson: server.getRecord('people', personId),
  };
  assert.deepEqual(engine.getAccount(), viewer.account);
  for (const collection of MODEL_COLLECTIONS) {
    const heldRecords = engine.store.getRecords(collection);
    const windowIds = server
      .listRecords(collection)
      .filter((record) => isInWindow(collection, record, clock.now()))
      .map(({ id }) => id);
    for (const id of new Set([...heldRecords.keys(), ...windowIds])) {
      const held = heldRecords.get(id);
      const stored = server.getRecord(collection, id);
      const actual = summarizeRecord(held, held?.shared ? 'copy' : 'full');
      const expected = summarizeRecord(stored, stored && getVisibility(viewer, collection, stored));
      const details = `${JSON.stringify(actual)} instead of ${JSON.stringify(expected)}`;
      assert.deepEqual(actual, expected, `Wrong record: ${name} holds ${id} as ${details}`);
    }
  }
}

/** Records a failure when a title or name saved on `device` gives way to a value that preceded it. */
export function watchForFlicker(ledger, device, engine) {
  const findSave = (token) => ledger.saves.find((save) => save.token === token);
  const getCommitIndex = (save) => (save ? (save.commitIndexes[0] ?? Infinity) : -1);
  const isListedAsRefused = (save) =>
    engine
      .getQueueSummary()
      .refusedGroups.flat()
      .some(({ operation }) => ledger.getSave(operation.id) === save);

  function checkChange(field, { previous, current }) {
    if (!previous || !current || current.deleted) return;
    const shownSave = findSave(previous[field]);
    if (shownSave?.device !== device || shownSave.wasRefused || isListedAsRefused(shownSave))
      return;
    if (getCommitIndex(findSave(current[field])) < getCommitIndex(shownSave)) {
      ledger.failures.push(`Flicker: ${describeSave(shownSave)} gave way to ${current[field]}`);
    }
  }

  for (const [collection, field] of Object.entries({ events: 'title', people: 'fullName' })) {
    engine.store.subscribe(collection, (changes) =>
      changes.forEach((change) => checkChange(field, change)),
    );
  }
}
