import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { WRITABLE_COLLECTIONS } from '@callboard/core/records';
import {
  addMember,
  applyAs,
  assertDenied,
  buildDelete,
  buildRestore,
  buildValidEdit,
  createIsolatedAgency,
  createRulesClient,
} from './support/index.js';

const agency = await createIsolatedAgency();
const owner = await addMember(agency);
const adminClient = createRulesClient(agency.admin);
const OUTSIDERS = {
  'who is signed out': createRulesClient(null, agency.id),
  'without an agency claim': createRulesClient({ id: owner.user.id }, agency.id),
  "with another agency's claim": createRulesClient({ ...owner.user, agencyId: 'other' }, agency.id),
};

const FORGED_FIELDS = {
  'another owner': { createdBy: agency.admin.id },
  'an unknown key': { plan: 'pro' },
};

const DIRECTLY_CREATED = WRITABLE_COLLECTIONS.filter((collection) => collection !== 'fieldDefs');
const DIRECTLY_RESTORED = ['events', 'eventTypes', 'templates', 'bookOuts'];
const DIRECTLY_DELETED = [...DIRECTLY_RESTORED, 'fieldDefs'];

const createRecordId = async (collection) => (await owner.createOwnRecord(collection)).id;

/** Each test sends one operation twice: once as it must be denied, and once as it is allowed. */
function describeOwnerOnlyWrite(collection, kind, buildOperation) {
  describe(`${collection}: ${kind}`, () => {
    for (const [name, client] of Object.entries({
      ...OUTSIDERS,
      'who is an admin but not the owner': adminClient,
    })) {
      test(`is denied to a user ${name}`, async () => {
        const operation = await buildOperation();
        await assertDenied(
          client.writeOperation(operation, { data: { createdBy: owner.user.id } }),
        );
        await owner.writeOperation(operation);
      });
    }

    for (const [name, data] of Object.entries(FORGED_FIELDS)) {
      test(`is denied with ${name}`, async () => {
        const operation = await buildOperation();
        await assertDenied(owner.writeOperation(operation, { data }));
        await owner.writeOperation(operation);
      });
    }
  });
}

for (const collection of DIRECTLY_CREATED) {
  describeOwnerOnlyWrite(collection, 'create', () => owner.buildOwnCreate(collection));
}

for (const collection of DIRECTLY_DELETED) {
  describeOwnerOnlyWrite(collection, 'delete', async () =>
    buildDelete(collection, await createRecordId(collection)),
  );
}

for (const collection of DIRECTLY_RESTORED) {
  describeOwnerOnlyWrite(collection, 'restore', async () => {
    const recordId = await createRecordId(collection);
    await owner.writeOperation(buildDelete(collection, recordId));
    return buildRestore(collection, recordId);
  });
}

for (const collection of WRITABLE_COLLECTIONS) {
  describeOwnerOnlyWrite(collection, 'edit', async () =>
    buildValidEdit(collection, await createRecordId(collection)),
  );

  test(`${collection}: only members read`, async () => {
    const path = `${collection}/${await createRecordId(collection)}`;
    for (const [name, outsider] of Object.entries(OUTSIDERS))
      await assertDenied(outsider.getDocument(path), name);
    await owner.getDocument(path);
  });

  test(`${collection}: the owner cannot hard-delete`, async () => {
    await assertDenied(owner.deleteDocument(`${collection}/${await createRecordId(collection)}`));
  });

  test(`${collection}: a deleted record cannot be edited`, async () => {
    const recordId = await createRecordId(collection);
    await owner.writeOperation(buildValidEdit(collection, recordId));
    await agency.updateRecord(collection, recordId, { deleted: true, deletedAt: Date.now() });
    await assertDenied(owner.writeOperation(buildValidEdit(collection, recordId)));
  });
}

test('people: only the Function deletes', async () => {
  const deletion = buildDelete('people', await createRecordId('people'));
  await assertDenied(owner.writeOperation(deletion));
  assert.deepEqual(await applyAs(owner.user, deletion), ['applied']);
});

test('fieldDefs: only the Function creates', async () => {
  const create = await owner.buildOwnCreate('fieldDefs');
  await assertDenied(owner.writeOperation(create));
  assert.deepEqual(await applyAs(owner.user, create), ['applied']);
});

test('fieldDefs: only the Function restores', async () => {
  const recordId = await createRecordId('fieldDefs');
  await owner.writeOperation(buildDelete('fieldDefs', recordId));
  await assertDenied(owner.writeOperation(buildRestore('fieldDefs', recordId)));
  assert.deepEqual(await applyAs(owner.user, buildRestore('fieldDefs', recordId)), ['applied']);
});

for (const collection of ['events', 'people', 'eventTypes', 'templates', 'fieldDefs']) {
  test(`${collection}: a demotion applies although the token still claims the admin role`, async () => {
    const member = await addMember(agency, { role: 'admin' });
    const { id } = await member.createOwnRecord(collection);
    await member.updateAccount({ role: 'staff', grants: [] });
    const operations = [
      await member.buildOwnCreate(collection),
      buildValidEdit(collection, id),
      buildDelete(collection, id),
    ];
    for (const operation of operations)
      await assertDenied(member.writeOperation(operation), operation.kind);
  });
}
