import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { serverTimestamp, Timestamp } from 'firebase/firestore';
import {
  addMember,
  applyAs,
  assertDenied,
  buildCreate,
  buildDelete,
  buildRestore,
  buildValidEdit,
  createIsolatedAgency,
} from './support/index.js';

const DEVICE_TIME = Timestamp.fromMillis(Date.UTC(2020, 0, 1));
const agency = await createIsolatedAgency();
const owner = await addMember(agency);

const createEventId = async () => (await owner.createOwnRecord('events')).id;

const OPERATION_BUILDERS = {
  create: () => buildCreate('events'),
  edit: async () => buildValidEdit('events', await createEventId()),
  delete: async () => buildDelete('events', await createEventId()),
};

const INVALID_OVERRIDES = {
  'another id': { data: { id: 'other' } },
  'another agencyId': { data: { agencyId: 'other' } },
  'a device time as createdAt': { data: { createdAt: DEVICE_TIME } },
  'a device time as updatedAt': { data: { updatedAt: DEVICE_TIME } },
  'a device time as deletedAt': { data: { deletedAt: DEVICE_TIME } },
  'deleted but no deletedAt': { data: { deleted: true, deletedAt: null } },
  'a skipped revision': { data: { revision: 7 } },
  'no receipt': { receipt: null },
  "another record's receipt": { receipt: { collection: 'eventTypes', recordId: 'shoot' } },
  'a device time in its receipt': { receipt: { createdAt: DEVICE_TIME } },
  'an unknown key in its receipt': { receipt: { note: 'Extra' } },
};

for (const [kind, buildOperation] of Object.entries(OPERATION_BUILDERS)) {
  describe(kind, () => {
    for (const [name, overrides] of Object.entries(INVALID_OVERRIDES)) {
      test(`is denied with ${name}`, async () => {
        const operation = await buildOperation();
        await assertDenied(owner.writeOperation(operation, overrides));
        await owner.writeOperation(operation);
      });
    }
  });
}

test('a replayed operation is denied, with or without its receipt', async () => {
  const edit = await OPERATION_BUILDERS.edit();
  await owner.writeOperation(edit);
  await assertDenied(owner.writeOperation(edit));
  await assertDenied(owner.writeOperation(edit, { receipt: null }));
});

test("a receipt cannot be written into a colleague's account", async () => {
  const create = buildCreate('events');
  await owner.writeOperation(create);
  const receipt = { collection: 'events', recordId: create.recordId, createdAt: serverTimestamp() };
  await assertDenied(owner.mergeDocument(`accounts/${agency.admin.id}/ops/${create.id}`, receipt));
});

test('an operation that the Function refused is denied after the cause is gone', async () => {
  const edit = await OPERATION_BUILDERS.edit();
  await applyAs(
    owner.user,
    buildDelete('events', edit.recordId),
    edit,
    buildRestore('events', edit.recordId),
  );
  await assertDenied(owner.writeOperation(edit));
  await owner.writeOperation({ ...edit, id: 'retry' });
});

test('a receipt cannot be deleted', async () => {
  const create = buildCreate('events');
  await owner.writeOperation(create);
  await assertDenied(owner.deleteDocument(`accounts/${owner.user.id}/ops/${create.id}`));
});

test('a record id must match idSchema', async () => {
  await assertDenied(owner.writeOperation(buildCreate('events', {}, 'with.dot')));
  await owner.writeOperation(buildCreate('events', {}, 'with-dash'));
});

test('a delete cannot also edit', async () => {
  const deletion = await OPERATION_BUILDERS.delete();
  await assertDenied(owner.writeOperation(deletion, { data: { title: 'Edited' } }));
  await owner.writeOperation(deletion);
});

test('deleting twice is allowed', async () => {
  const eventId = await createEventId();
  await owner.writeOperation(buildDelete('events', eventId));
  await assert.doesNotReject(owner.writeOperation(buildDelete('events', eventId)));
});

test('a record whose purge has started cannot be restored', async () => {
  const eventId = await createEventId();
  await owner.writeOperation(buildDelete('events', eventId));
  await agency.updateRecord('events', eventId, { erased: true });
  await assertDenied(owner.writeOperation(buildRestore('events', eventId)));
});
