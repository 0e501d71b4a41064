// role × state × area × action × scope × owner or not × same or other agency, against can().
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { can, canManageAccount } from '@callboard/core/permissions';
import { pickWritableValues } from '@callboard/core/records';
import { applyAs, buildCreate, buildDelete, buildValidEdit, isAllowed } from './support/index.js';
import { createMatrixFixture, listAccessCases } from './support/matrix.js';
import { buildTargets, COLLECTIONS_BY_AREA } from './support/matrixTargets.js';

const OPERATION_BUILDERS = {
  create: ({ collection, record }) =>
    buildCreate(collection, pickWritableValues(collection, record), record.id),
  edit: ({ collection, record }) => buildValidEdit(collection, record.id),
  delete: ({ collection, record }) => buildDelete(collection, record.id),
};

function getExpectedVerdicts(account, action, { collection, record }) {
  const isOwner = record.createdBy === account.id;
  // The Function makes the caller the owner of whatever they create.
  const checkedRecord = action === 'create' ? { ...record, createdBy: account.id } : record;
  const disablesOwnAccount = action === 'delete' && record.id === account.personId;
  const callable =
    can(account, action, collection, checkedRecord) &&
    (!disablesOwnAccount || canManageAccount(account, account));
  const needsFunction = ['delete people', 'create fieldDefs'].includes(`${action} ${collection}`);
  return { otherAgency: false, direct: callable && isOwner && !needsFunction, callable };
}

async function collectVerdicts({ member, outsider, seedDocuments }, account, action, targets) {
  const buildOperation = OPERATION_BUILDERS[action];
  const documents = [
    ...targets.map(({ parent }) => parent).filter(Boolean),
    ...targets.map((target) => ({ ...target, isAbsent: action === 'create' })),
  ];
  const writeDirectly = (client) =>
    Promise.all(
      targets.map((target) => {
        const data = { createdBy: target.record.createdBy };
        return isAllowed(client.writeOperation(buildOperation(target), { data }));
      }),
    );

  await seedDocuments(account, documents);
  const otherAgency = await writeDirectly(outsider);
  const direct = await writeDirectly(member);
  if (direct.includes(true)) await seedDocuments(account, documents);
  const outcomes = await applyAs(account, ...targets.map(buildOperation));
  return outcomes.map((outcome, index) => ({
    otherAgency: otherAgency[index],
    direct: direct[index],
    callable: outcome === 'applied',
  }));
}

describe(
  'rules and applyOperations together allow exactly what can() allows',
  { concurrency: 4 },
  () => {
    for (const [area, collections] of Object.entries(COLLECTIONS_BY_AREA)) {
      for (const collection of collections) {
        for (const action of Object.keys(OPERATION_BUILDERS)) {
          test(`${action} ${collection}`, async () => {
            const fixture = await createMatrixFixture();
            for (const { name, access } of listAccessCases(area, action)) {
              const account = { ...fixture.member.user, ...access };
              const targets = buildTargets(collection, account);
              const expected = targets.map((target) =>
                getExpectedVerdicts(account, action, target),
              );
              const verdicts = await collectVerdicts(fixture, account, action, targets);
              assert.deepEqual({ [name]: verdicts }, { [name]: expected });
            }
          });
        }
      }
    }
  },
);

test("applyOperations cannot reach another agency's record", async () => {
  const { agency, outsider } = await createMatrixFixture();
  const event = await agency.addEvent();
  const edit = { ...buildValidEdit('events', event.id), agencyId: agency.id };
  assert.deepEqual(await applyAs(outsider.user, edit), ['not_found']);
  assert.deepEqual(await applyAs(agency.admin, edit), ['applied']);
});
