// role × state × area × scope × owner or not × same or other agency, against can().
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { AREAS, can } from '@callboard/core/permissions';
import { isAllowed } from './support/index.js';
import { createMatrixFixture, listAccessCases } from './support/matrix.js';
import { buildTargets, COLLECTIONS_BY_AREA } from './support/matrixTargets.js';
import { GRANT_VARIANTS } from './support/appQueries.js';

/** can() knows a shared copy by the collection of its source. */
const SOURCE_COLLECTIONS = { participants: 'events', profiles: 'people' };

function buildServerTargets(area, { id: userId, personId }) {
  const buildPair = (collection, field, ownValue, extraFields) =>
    [ownValue, 'other'].map((value) => ({
      collection,
      record: {
        id: collection === 'profiles' ? value : `of-${value}`,
        [field]: value,
        ...extraFields,
      },
    }));
  const targetsByArea = {
    events: [
      ...buildPair('participants', 'personId', personId, { shared: true }),
      ...buildPair('notificationLogs', 'parentOwnerId', userId),
      ...buildPair('updates', 'personId', personId),
    ],
    people: buildPair('profiles', 'personId', personId, { shared: true }),
    users: buildPair('accounts', 'invitedBy', userId),
  };
  return targetsByArea[area] ?? [];
}

function assertReads({ member, outsider }, account, targets) {
  const assertRead = async ({ collection, record }) => {
    const path = `${collection}/${record.id}`;
    const verdicts = await Promise.all(
      [member, outsider].map((client) => isAllowed(client.getDocument(path))),
    );
    const isForeignCopy = record.shared && record.personId !== account.personId;
    const canView = can(account, 'view', SOURCE_COLLECTIONS[collection] ?? collection, record);
    const expected = [canView && !isForeignCopy, false];
    assert.deepEqual(verdicts, expected, JSON.stringify({ verdicts, account, collection, record }));
  };
  return Promise.all(targets.map(assertRead));
}

async function assertMatrix(fixture, accessVariants, targets) {
  await fixture.seedDocuments(fixture.member.user, targets);
  for (const access of accessVariants) {
    const account = { ...fixture.member.user, ...access };
    await fixture.seedDocuments(account, []);
    await assertReads(fixture, account, targets);
  }
}

describe('the rules allow exactly the reads that can() allows', { concurrency: 4 }, () => {
  for (const area of AREAS) {
    test(area, async () => {
      const fixture = await createMatrixFixture();
      const { user } = fixture.member;
      const recordTargets = (COLLECTIONS_BY_AREA[area] ?? []).flatMap((collection) =>
        buildTargets(collection, user),
      );
      const accessVariants = listAccessCases(area, 'view').map(({ access }) => access);
      await assertMatrix(fixture, accessVariants, [
        ...recordTargets,
        ...buildServerTargets(area, user),
      ]);
    });
  }

  test('field definitions that other areas need', async () => {
    const targets = ['event', 'person'].flatMap((target) =>
      [true, false].map((visibleToTalent) => ({
        collection: 'fieldDefs',
        record: {
          id: `${target}-${visibleToTalent}`,
          createdBy: 'colleague',
          target,
          visibleToTalent,
        },
      })),
    );
    const createVariants = AREAS.map((area) => [
      { area, actions: ['view', 'create'], scope: 'own' },
    ]);
    const accessVariants = ['staff', 'talent'].flatMap((role) =>
      [...GRANT_VARIANTS, ...createVariants].map((grants) => ({ role, grants })),
    );
    await assertMatrix(await createMatrixFixture(), accessVariants, targets);
  });
});
