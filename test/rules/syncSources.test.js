import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchQuery } from '../../apps/mobile/firebase/transportReads.js';
import { GRANT_VARIANTS, listAppQueries } from './support/appQueries.js';
import { addMember, createIsolatedAgency, isAllowed } from './support/index.js';

const agency = await createIsolatedAgency();

async function assertQueries(member, grants, expected) {
  const assertQuery = async (query) =>
    assert.equal(
      await isAllowed(fetchQuery(member.agencyRef, query)),
      expected,
      JSON.stringify({ grants, query }),
    );
  await Promise.all(listAppQueries({ ...member.user, grants }).map(assertQuery));
}

for (const [role, variants] of Object.entries({
  admin: [[]],
  staff: GRANT_VARIANTS,
  talent: GRANT_VARIANTS,
})) {
  test(`every query of role ${role} is allowed`, async () => {
    const member = await addMember(agency, { role });
    for (const grants of variants) {
      await member.updateAccount({ grants });
      await assertQueries(member, grants, true);
    }
  });

  test(`every query of role ${role} is denied once the account is disabled`, async () => {
    const member = await addMember(agency, { role, grants: variants.at(-1) });
    await member.updateAccount({ state: 'disabled' });
    await assertQueries(member, variants.at(-1), false);
  });
}
