import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createParticipant, DAY_MS, getThumbnailKey } from '@callboard/core/records';
import { Transaction } from 'firebase-admin/firestore';
import {
  applyAs,
  buildDelete,
  buildRestore,
  buildUpdate,
  buildValues,
  callAs,
  createBackend,
  createIsolatedAgency,
  createLogin,
  createMediaRecorder,
  firestore,
} from './support/index.js';

let agency, media, talent, client, event;

beforeEach(async () => {
  media = createMediaRecorder();
  agency = await createIsolatedAgency(createBackend({ media }).functions);
  talent = await agency.addUser({ role: 'talent', fullName: 'Amara Okafor' });
  client = await agency.addPerson({ fullName: 'Atelier Rossi', kind: 'client' });
  event = await agency.addEvent({ people: [talent, client] });
  await agency.runTriggers();
});

const getEventCopy = () => agency.getRecord('participants', `${event.id}_${talent.personId}`);
const getProfileCopy = () => agency.getRecord('profiles', talent.personId);

async function applyWithTriggers(operation) {
  assert.deepEqual(await applyAs(agency.admin, operation), ['applied']);
  await agency.runTriggers();
}

function buildEntryUpdate(entry) {
  return buildUpdate('events', event, {
    participants: { ...event.participants, [talent.personId]: entry },
  });
}

/** Adds people who receive copies, and skips their triggers. */
async function addAccountHolders(count) {
  const people = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      agency.addPerson({ fullName: `Talent ${index}` }, { accountState: 'active' }),
    ),
  );
  await agency.collectTriggers();
  return people;
}

test('only participants with an account get a copy', async () => {
  const copies = await agency.listRecords('participants');
  assert.deepEqual(
    copies.map(({ personId }) => personId),
    [talent.personId],
  );
});

test('writes that involve nobody with an account start no transaction', async (context) => {
  await agency.addEvent({ people: [await agency.addPerson({ fullName: 'Mei Tanaka' })] });
  const runTransaction = context.mock.method(firestore, 'runTransaction');
  await agency.runTriggers();
  assert.equal(runTransaction.mock.callCount(), 0);
});

test('an edit reaches the copy with the revision of its source', async () => {
  await applyWithTriggers(buildUpdate('events', event, { title: 'Runway' }));
  const { title, revision } = await getEventCopy();
  assert.deepEqual([title, revision], ['Runway', 2]);
});

test('an event with 100 account holders reads each person only twice', async (context) => {
  const people = await addAccountHolders(100);
  await agency.addEvent({ people });
  const reads = [firestore, Transaction.prototype].map((reader) =>
    context.mock.method(reader, 'getAll'),
  );
  await agency.runTriggers();
  const personRefs = reads
    .flatMap(({ mock }) => mock.calls.flatMap((call) => call.arguments))
    .filter((ref) => ref.parent.id === 'people');
  assert.equal(personRefs.length, 2 * people.length);
});

test('copies that exceed the size of one commit are all written', async (context) => {
  const people = await addAccountHolders(12);
  const { id } = await agency.addEvent({ people });
  // Over the limit for notes, so that few copies fill a commit.
  await agency.updateRecord('events', id, { notes: 'x'.repeat(400_000) });
  const runTransaction = context.mock.method(firestore, 'runTransaction');
  await agency.runTriggers();
  const { size } = await agency.ref.collection('participants').where('id', '==', id).select().get();
  assert.deepEqual([size, runTransaction.mock.callCount()], [people.length, 2]);
});

const COPY_REMOVALS = {
  'the talent is removed': () => buildEntryUpdate(undefined),
  'the talent is released': () =>
    buildEntryUpdate(createParticipant('talent', { booking: 'released' })),
  'the talent is deleted': () => buildDelete('people', talent.personId),
  'the event is deleted': () => buildDelete('events', event.id),
};
for (const [name, buildOperation] of Object.entries(COPY_REMOVALS)) {
  test(`the copy is deleted when ${name}`, async () => {
    await applyWithTriggers(buildOperation());
    assert.equal(await getEventCopy(), undefined);
  });
}

test('restoring a talent restores their copies', async () => {
  await applyWithTriggers(buildDelete('people', talent.personId));
  assert.equal(await getProfileCopy(), undefined);
  await applyWithTriggers(buildRestore('people', talent.personId));
  assert.ok(await getProfileCopy());
  assert.ok(await getEventCopy());
});

test('a late trigger does not restore the copy of a removed talent', async () => {
  await applyAs(agency.admin, buildUpdate('events', event, { title: 'Runway' }));
  const [runLateTrigger] = await agency.collectTriggers();
  await applyWithTriggers(buildEntryUpdate(undefined));
  await runLateTrigger();
  assert.equal(await getEventCopy(), undefined);
});

test("renaming a person updates other people's copies", async () => {
  await applyWithTriggers(buildUpdate('people', client, { fullName: 'Studio Rossi' }));
  assert.equal((await getEventCopy()).participants[client.id].name, 'Studio Rossi');
});

test('renaming a talent updates their profile, their own entry and their account', async () => {
  await applyWithTriggers(
    buildUpdate('people', { id: talent.personId }, { fullName: 'Amara Eze' }),
  );
  assert.equal((await getProfileCopy()).fullName, 'Amara Eze');
  assert.equal((await getEventCopy()).participants[talent.personId].name, 'Amara Eze');
  assert.equal((await agency.getRecord('accounts', talent.id)).fullName, 'Amara Eze');
});

test("a deleted person leaves other people's copies until restored", async () => {
  await applyWithTriggers(buildDelete('people', client.id));
  assert.deepEqual((await getEventCopy()).participantIds, [talent.personId]);
  await applyWithTriggers(buildRestore('people', client.id));
  assert.deepEqual((await getEventCopy()).participantIds, [talent.personId, client.id]);
});

for (const [target, collection, getCopy] of [
  ['event', 'events', getEventCopy],
  ['person', 'people', getProfileCopy],
]) {
  test(`the copy follows the visibility of a custom ${target} field`, async () => {
    const { id } = await agency.addRecord('fieldDefs', buildValues('fieldDefs', { target }));
    await applyWithTriggers(buildUpdate(collection, await getCopy(), { custom: { [id]: 250 } }));
    for (const visibleToTalent of [true, false]) {
      await applyWithTriggers(buildUpdate('fieldDefs', { id }, { visibleToTalent }));
      assert.deepEqual((await getCopy()).custom, visibleToTalent ? { [id]: 250 } : {});
    }
  });
}

test('a new account gets copies of its past events', async () => {
  const { code, personId } = await agency.addInvite();
  const pastEvent = await agency.addEvent({
    start: Date.now() - 400 * DAY_MS,
    people: [{ id: personId, kind: 'talent' }],
  });
  await agency.runTriggers();
  await callAs(await createLogin(), 'redeemInvite', { code });
  await agency.runTriggers();
  assert.ok(await agency.getRecord('participants', `${pastEvent.id}_${personId}`));
});

test('a photo that a person no longer names is removed with its thumbnail', async () => {
  const [kept, dropped] = [agency.createMediaKey(client.id), agency.createMediaKey(client.id)];
  await applyWithTriggers(buildUpdate('people', client, { photoKeys: [kept, dropped] }));
  await applyWithTriggers(
    buildUpdate('people', { ...client, photoKeys: [kept, dropped] }, { photoKeys: [kept] }),
  );
  assert.deepEqual(media.removedKeys, [dropped, getThumbnailKey(dropped)]);
});

test('an attachment that an event no longer names is removed', async () => {
  const mediaKey = await agency.addAttachment(event);
  await agency.runTriggers();
  await agency.updateRecord('events', event.id, { attachments: {} });
  await agency.runTriggers();
  assert.deepEqual(media.removedKeys, [mediaKey, getThumbnailKey(mediaKey)]);
});

test('a soft delete keeps the media', async () => {
  await agency.addAttachment(event);
  await agency.runTriggers();
  await applyWithTriggers(buildDelete('events', event.id));
  assert.deepEqual(media.removedKeys, []);
});

test('a late trigger keeps a photo that was added back', async () => {
  const photoKeys = [agency.createMediaKey(client.id)];
  await applyWithTriggers(buildUpdate('people', client, { photoKeys }));
  await agency.updateRecord('people', client.id, { photoKeys: [] });
  const [runLateTrigger] = await agency.collectTriggers();
  await agency.updateRecord('people', client.id, { photoKeys });
  await runLateTrigger();
  assert.deepEqual(media.removedKeys, []);
});
