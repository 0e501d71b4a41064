// The `users` area of the matrix. Accounts are written only by callables.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { can, normalizeGrants } from '@callboard/core/permissions';
import { callAs, collectOutcomes, isAllowed } from './support/index.js';
import { createMatrixFixture, listAccessCases } from './support/matrix.js';

// An invitee without grants, so that no case is decided by the rule against granting more.
const INVITEE = { role: 'talent', grants: [], channel: 'sms' };

// Inviting also needs `view` on the person.
const VIEW_PEOPLE_GRANT = { area: 'people', actions: ['view'], scope: 'all' };

const REQUESTS = {
  create: (user, { personId }) =>
    callAs(user, 'inviteUser', { ...INVITEE, personId, to: '07700900123' }),
  edit: (user, { id }) => callAs(user, 'updateAccount', { accountId: id, grants: [] }),
  delete: (user, { id }) => callAs(user, 'revokeInvite', { accountId: id }),
};

describe('the account callables allow exactly what can() allows', { concurrency: true }, () => {
  for (const [action, sendRequest] of Object.entries(REQUESTS)) {
    test(`${action} accounts`, async () => {
      const { agency, member, outsider, seedDocuments } = await createMatrixFixture();
      const { id: personId } = await agency.addPerson({ fullName: 'Noor Haddad' });
      const inviterIds = action === 'create' ? [member.user.id] : [member.user.id, 'colleague'];

      for (const { name, access } of listAccessCases('users', action)) {
        for (const invitedBy of inviterIds) {
          const grants = normalizeGrants([...access.grants, VIEW_PEOPLE_GRANT]);
          const account = { ...member.user, ...access, grants };
          const record = {
            ...INVITEE,
            id: `invite_${personId}`,
            agencyId: agency.id,
            personId,
            state: 'invited',
            invitedBy,
          };
          await seedDocuments(account, [
            { collection: 'accounts', record, isAbsent: action === 'create' },
          ]);
          const [outsiderOutcome] = await collectOutcomes([sendRequest(outsider.user, record)]);
          assert.match(
            outsiderOutcome,
            /^(account_disabled|forbidden|not_found|invite_not_pending)$/,
            name,
          );
          assert.equal(
            await isAllowed(sendRequest(account, record)),
            can(account, action, 'accounts', record),
            name,
          );
        }
      }
    });
  }
});
