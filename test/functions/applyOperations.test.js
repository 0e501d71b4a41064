import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createParticipant, LIMITS } from '@callboard/core/records';
import {
  applyAs,
  assertRejectsWith,
  buildCreate,
  buildDelete,
  buildRestore,
  buildUpdate,
  buildValues,
  callAs,
  createIsolatedAgency,
} from './support/index.js';

const agency = await createIsolatedAgency();
const { admin } = agency;
const booker = await agency.addUser({ role: 'staff' });

const getEvent = ({ id }) => agency.getRecord('events', id);

test("an edit to a colleague's record keeps its owner and returns the new revision", async () => {
  const event = await agency.addEvent();
  const operation = buildUpdate('events', event, { title: 'Runway' });
  const { results } = await callAs(booker, 'applyOperations', { operations: [operation] });
  const { title, createdBy, revision } = await getEvent(event);
  assert.deepEqual(results, [{ operationId: operation.id, status: 'applied', revision: 2 }]);
  assert.deepEqual([title, createdBy, revision], ['Runway', admin.id, 2]);
});

test('operations on one record apply in order', async () => {
  const create = buildCreate('events');
  const event = { id: create.recordId };
  const edits = ['First', 'Second'].map((title) => buildUpdate('events', event, { title }));
  assert.deepEqual(await applyAs(booker, create, ...edits), ['applied', 'applied', 'applied']);
  assert.equal((await getEvent(event)).title, 'Second');
});

test('participants added concurrently by two users both survive', async () => {
  const event = await agency.addEvent();
  const buildAddition = (personId) =>
    buildUpdate('events', event, { participants: { [personId]: createParticipant('talent') } });
  await Promise.all([applyAs(admin, buildAddition('mei')), applyAs(booker, buildAddition('noor'))]);
  assert.deepEqual((await getEvent(event)).participantIds.sort(), ['mei', 'noor']);
});

test("a replay does not overwrite a colleague's later edit", async () => {
  const event = await agency.addEvent();
  const operation = buildUpdate('events', event, { title: 'Earlier' });
  await applyAs(booker, operation);
  await applyAs(admin, buildUpdate('events', event, { title: 'Later' }));
  assert.deepEqual(await applyAs(booker, operation), ['applied']);
  assert.equal((await getEvent(event)).title, 'Later');
});

test('a replayed create does not revive a purged record', async () => {
  const create = buildCreate('events');
  await applyAs(booker, create);
  await agency.ref.collection('events').doc(create.recordId).delete();
  assert.deepEqual(await applyAs(booker, create), ['applied']);
  assert.equal(await agency.getRecord('events', create.recordId), undefined);
});

test('an operation delivered twice concurrently applies once', async () => {
  const event = await agency.addEvent();
  const operation = buildUpdate('events', event, { title: 'Runway' });
  await Promise.all([applyAs(booker, operation), applyAs(booker, operation)]);
  assert.equal((await getEvent(event)).revision, 2);
});

test('a refused edit does not overtake a later one when the call is replayed', async () => {
  const event = await agency.addEvent({}, { deleted: true, deletedAt: Date.now() });
  const operations = [
    buildUpdate('events', event, { title: 'Earlier' }),
    buildRestore('events', event.id),
    buildUpdate('events', event, { title: 'Later' }),
  ];
  assert.deepEqual(await applyAs(admin, ...operations), ['deleted', 'applied', 'applied']);
  assert.deepEqual(await applyAs(admin, ...operations), ['deleted', 'applied', 'applied']);
  assert.equal((await getEvent(event)).title, 'Later');
});

test('a duplicate of a refused edit is refused after the cause is gone', async () => {
  const event = await agency.addEvent({}, { deleted: true, deletedAt: Date.now() });
  const edit = buildUpdate('events', event, { title: 'Runway' });
  await applyAs(booker, edit);
  await applyAs(admin, buildRestore('events', event.id));
  assert.deepEqual(await applyAs(booker, edit), ['deleted']);
  assert.deepEqual(await applyAs(booker, { ...edit, id: 'retry' }), ['applied']);
});

test('a deleted account gets no receipt', async () => {
  const user = await agency.addUser({ role: 'staff' });
  await callAs(user, 'deleteMyAccount');
  assert.deepEqual(await applyAs(user, buildCreate('events')), ['account_disabled']);
  assert.deepEqual(await agency.listRecords(`accounts/${user.id}/ops`), []);
});

test('a disabled account learns which operations were already applied', async () => {
  const user = await agency.addUser({ role: 'staff' });
  const earlier = buildCreate('events');
  await applyAs(user, earlier);
  await callAs(admin, 'updateAccount', { accountId: user.id, state: 'disabled' });
  assert.deepEqual(await applyAs(user, earlier, buildCreate('events')), [
    'applied',
    'account_disabled',
  ]);
});

test('operations that edit or name a refused create are refused with it', async () => {
  const person = buildCreate('people', { fullName: '' });
  const event = buildCreate('events', {
    participants: { [person.recordId]: createParticipant('talent') },
  });
  const edit = buildUpdate('events', { id: event.recordId }, { title: 'Runway' });
  assert.deepEqual(await applyAs(booker, person, event, edit, buildCreate('events')), [
    'invalid',
    'dependency_refused',
    'dependency_refused',
    'applied',
  ]);
});

test('a create of an existing record does not block the operations that name it', async () => {
  const event = await agency.addEvent();
  const operations = [
    buildCreate('events', {}, event.id),
    buildUpdate('events', event, { location: 'Loft 2' }),
  ];
  assert.deepEqual(await applyAs(booker, ...operations), ['already_exists', 'applied']);
});

test('a second create of a reply replaces its answer', async () => {
  const event = await agency.addEvent({ people: [booker] });
  const values = { eventId: event.id, personId: booker.personId, parentOwnerId: admin.id };
  const second = buildCreate('replies', { ...values, answer: 'declined' });
  await applyAs(booker, buildCreate('replies', { ...values, answer: 'accepted' }));
  await applyAs(booker, second);
  assert.equal((await agency.getRecord('replies', second.recordId)).answer, 'declined');
});

test('stored field definitions count towards LIMITS.fieldDefCount', async () => {
  const { admin: owner } = await createIsolatedAgency();
  await applyAs(
    owner,
    ...Array.from({ length: LIMITS.fieldDefCount - 1 }, () => buildCreate('fieldDefs')),
  );
  assert.deepEqual(await applyAs(owner, buildCreate('fieldDefs'), buildCreate('fieldDefs')), [
    'applied',
    'invalid',
  ]);
});

test('a malformed operation is refused without failing the call', async () => {
  const malformedOperations = [
    { id: 'noKind' },
    { ...buildCreate('events'), collection: 'accounts' },
    buildCreate('events', {}, 'nested/path'),
    buildCreate('events', { custom: { 'nested/path': 1 } }),
    buildCreate('bookOuts', { personId: 'nested/path', parentOwnerId: admin.id }),
  ];
  const outcomes = await applyAs(booker, ...malformedOperations, buildCreate('events'));
  assert.deepEqual(outcomes, [...malformedOperations.map(() => 'invalid'), 'applied']);
});

test('a custom value is checked against its stored definition', async () => {
  const { id } = await agency.addRecord('fieldDefs', buildValues('fieldDefs', { type: 'number' }));
  const operations = ['abc', 250].map((value) =>
    buildCreate('events', { custom: { [id]: value } }),
  );
  assert.deepEqual(await applyAs(booker, ...operations), ['invalid', 'applied']);
});

test('a custom value is checked against a definition created in the same call', async () => {
  const fieldDef = buildCreate('fieldDefs', { type: 'number' });
  const event = buildCreate('events', { custom: { [fieldDef.recordId]: 'abc' } });
  assert.deepEqual(await applyAs(admin, fieldDef, event), ['applied', 'invalid']);
});

test('a refused create still blocks its dependents when the call needs several commits', async () => {
  const notes = '語'.repeat(LIMITS.notesLength);
  const refused = buildCreate('events', { title: '' });
  const largeCreates = Array.from({ length: 60 }, () =>
    buildCreate('templates', { notes, agencyNotes: notes }),
  );
  const outcomes = await applyAs(
    admin,
    refused,
    ...largeCreates,
    buildDelete('events', refused.recordId),
  );
  assert.deepEqual(outcomes, [
    'invalid',
    ...largeCreates.map(() => 'applied'),
    'dependency_refused',
  ]);
});

test('a call holds at most LIMITS.operationsPerCall operations', async () => {
  const operations = Array.from({ length: LIMITS.operationsPerCall }, () => buildCreate('people'));
  await assertRejectsWith(applyAs(booker, ...operations, buildCreate('people')), 'invalid');
  assert.deepEqual(
    await applyAs(booker, ...operations),
    operations.map(() => 'applied'),
  );
});
