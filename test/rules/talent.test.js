import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDefaultGrants, getSyncSources } from '@callboard/core/permissions';
import { createParticipant } from '@callboard/core/records';
import { where } from 'firebase/firestore';
import {
  addMember,
  assertDenied,
  buildValues,
  createIsolatedAgency,
  isAllowed,
} from './support/index.js';

// Every private value contains PRIVATE or is one of PRIVATE_NUMBERS.
const PRIVATE_NUMBERS = { optionOrder: 7.125, offsetMin: 17 };

const agency = await createIsolatedAgency();
const addField = (target, name, visibleToTalent) =>
  agency.addRecord(
    'fieldDefs',
    buildValues('fieldDefs', { target, name, type: 'text', visibleToTalent }),
  );
const rateField = await addField('event', 'PRIVATE rate', false);
const dressField = await addField('event', 'Dress code', true);
const ratingField = await addField('person', 'PRIVATE rating', false);

const talent = await addMember(agency, {
  role: 'talent',
  grants: getDefaultGrants('talent'),
  person: {
    notes: 'PRIVATE notes',
    tags: ['PRIVATE tag'],
    custom: { [ratingField.id]: 'PRIVATE value' },
  },
});
const { personId } = talent.user;
const rival = await agency.addUser({
  role: 'talent',
  personId: 'PRIVATE-rival',
  fullName: 'PRIVATE rival',
});
const colleague = await agency.addUser({
  role: 'talent',
  fullName: 'Mei Tanaka',
  person: { phone: 'PRIVATE phone' },
});
const event = await agency.addEvent({
  notes: 'Bring heels',
  agencyNotes: 'PRIVATE agency notes',
  custom: { [rateField.id]: 'PRIVATE amount', [dressField.id]: 'All black' },
  participants: {
    [personId]: createParticipant('talent', {
      booking: 'option',
      optionOrder: PRIVATE_NUMBERS.optionOrder,
    }),
    [rival.personId]: createParticipant('talent', { booking: 'option', optionOrder: 1 }),
    [colleague.personId]: createParticipant('talent', {
      label: 'PRIVATE label',
      slot: { offsetMin: PRIVATE_NUMBERS.offsetMin, durationMin: 10 },
    }),
  },
});
await agency.addNotice(event);
await agency.addNotice(await agency.addEvent({ title: 'PRIVATE event', people: [colleague] }));
await agency.addRecord('templates', buildValues('templates', { name: 'PRIVATE template' }));
await agency.addBookOut(colleague.personId, { note: 'PRIVATE book-out' });
await agency.addReply(event, rival.personId);
await agency.runTriggers();

test('no document that a talent can read holds a private value', async () => {
  const readableDocuments = [];
  for (const collectionRef of await agency.ref.listCollections()) {
    for (const snapshot of (await collectionRef.get()).docs) {
      if (await isAllowed(talent.getDocument(`${collectionRef.id}/${snapshot.id}`)))
        readableDocuments.push(snapshot.data());
    }
  }
  const text = JSON.stringify(readableDocuments);
  assert.match(text, /Bring heels/);
  assert.doesNotMatch(text, /PRIVATE/);
  for (const [field, value] of Object.entries(PRIVATE_NUMBERS))
    assert.ok(!text.includes(`"${field}":${value}`), field);
});

test("a talent's sync sources return what is shared with them", async () => {
  const snapshots = await Promise.all(
    getSyncSources(talent.user).map(({ remoteCollection, filter }) =>
      talent.listDocuments(
        remoteCollection,
        ...(filter ? [where(filter.field, '==', filter.value)] : []),
      ),
    ),
  );
  const text = JSON.stringify(
    snapshots.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data())),
  );
  for (const expected of [
    'Bring heels',
    'Dress code',
    'All black',
    'Mei Tanaka',
    'Call time moved',
  ]) {
    assert.ok(text.includes(expected), expected);
  }
});

test('a talent cannot query the full events that they are on', async () => {
  await assertDenied(
    talent.listDocuments('events', where('participantIds', 'array-contains', personId)),
  );
});

for (const collection of ['participants', 'profiles', 'updates', 'replies', 'bookOuts']) {
  test(`a talent queries ${collection} only by their own personId`, async () => {
    await assertDenied(talent.listDocuments(collection));
    await assertDenied(talent.listDocuments(collection, where('personId', '==', rival.personId)));
    await talent.listDocuments(collection, where('personId', '==', personId));
  });
}
