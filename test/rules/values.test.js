import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { LIMITS, RECORD_SCHEMAS } from '@callboard/core/records';
import {
  addMember,
  applyAs,
  assertDenied,
  buildUpdate,
  buildValidEdit,
  createIsolatedAgency,
  isAllowed,
} from './support/index.js';
import { VALUE_CASES } from './support/valueCases.js';

const agency = await createIsolatedAgency();
const owner = await addMember(agency);

/** A field definition cannot be created directly, so its values are written as an edit. */
async function writeValuesDirectly(create) {
  const { collection, values } = create;
  if (collection !== 'fieldDefs') return owner.writeOperation(create);
  const { id } = await owner.createOwnRecord(collection, { type: values.type, options: ['Print'] });
  return owner.writeOperation(buildValidEdit(collection, id), { data: values });
}

async function collectVerdicts(collection, values) {
  const create = await owner.buildOwnCreate(collection, values);
  const [outcome] = await applyAs(owner.user, await owner.buildOwnCreate(collection, values));
  return {
    schema: RECORD_SCHEMAS[collection].safeParse(create.values).success,
    rules: await isAllowed(writeValuesDirectly(create)),
    callable: outcome === 'applied',
  };
}

for (const [collection, cases] of Object.entries(VALUE_CASES)) {
  describe(`${collection}: schema, rules and Function agree`, { concurrency: 4 }, () => {
    for (const { name, valid, invalid } of cases) {
      test(name, async () => {
        assert.deepEqual(await collectVerdicts(collection, valid), {
          schema: true,
          rules: true,
          callable: true,
        });
        assert.deepEqual(await collectVerdicts(collection, invalid), {
          schema: false,
          rules: false,
          callable: false,
        });
      });
    }
  });

  test(`${collection}: the rules also validate an edit`, async () => {
    const [{ valid, invalid }] = cases;
    const record = await owner.createOwnRecord(collection);
    await assertDenied(owner.writeOperation(buildUpdate(collection, record, invalid)));
    await owner.writeOperation(buildUpdate(collection, record, valid));
  });
}

test('schema, rules and Function count emoji alike', async () => {
  for (const count of [LIMITS.titleLength / 2, LIMITS.titleLength, LIMITS.titleLength + 1]) {
    const { schema, ...others } = await collectVerdicts('events', { title: '📸'.repeat(count) });
    assert.deepEqual(others, { rules: schema, callable: schema }, `${count} emoji`);
  }
});
