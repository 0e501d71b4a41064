import { ACTIONS, AREAS, normalizeGrants, ROLES, SCOPES } from '@callboard/core/permissions';
import { encodeDocument } from '@callboard/dev/seed/documents';
import { addMember, createIsolatedAgency, createRulesClient, firestore } from './index.js';

const STATES = ['active', 'invited', 'disabled'];

/**
 * Grants `action` on `area` at `scope`. With scope `all` nothing else is granted, and with a narrower
 * scope everything else is, so that a check of the wrong area or action gives the wrong answer.
 */
function buildGrants(area, action, scope) {
  const testedGrants = scope ? [{ area, actions: [action], scope }] : [];
  if (scope === 'all') return normalizeGrants(testedGrants);
  // Any other action on the area would imply `view`.
  const otherActions = action === 'view' ? [] : ACTIONS.filter((other) => other !== action);
  const otherGrants = AREAS.map((other) => ({
    area: other,
    actions: other === area ? otherActions : ACTIONS,
    scope: 'all',
  }));
  return normalizeGrants([...testedGrants, ...otherGrants]);
}

/** Lists role × state × scope for one action on one area, as `{ name, access }`. */
export function listAccessCases(area, action) {
  return ROLES.flatMap((role) =>
    STATES.flatMap((state) =>
      [null, ...SCOPES].map((scope) => ({
        name: `${state} ${role} with scope ${scope}`,
        access: { role, state, grants: buildGrants(area, action, scope) },
      })),
    ),
  );
}

/**
 * `outsider` has the user id, person id and access of `member`, but belongs to another agency, so
 * only the agency check can deny their requests.
 */
export async function createMatrixFixture() {
  const agency = await createIsolatedAgency();
  const member = await addMember(agency);
  const otherAgency = await createIsolatedAgency();
  const outsideUser = { ...member.user, agencyId: otherAgency.id };
  await otherAgency.ref.collection('accounts').doc(outsideUser.id).set(outsideUser);

  return {
    agency,
    member,
    outsider: { ...createRulesClient(outsideUser, agency.id), user: outsideUser },

    /** Stores `account` in both agencies, and each `{ collection, record, isAbsent }` in the member's. */
    seedDocuments(account, documents) {
      const batch = firestore.batch();
      for (const agencyId of [agency.id, outsideUser.agencyId]) {
        batch.set(firestore.doc(`agencies/${agencyId}/accounts/${account.id}`), {
          ...account,
          agencyId,
        });
      }
      for (const { collection, record, isAbsent } of documents) {
        const ref = agency.ref.collection(collection).doc(record.id);
        if (isAbsent) batch.delete(ref);
        else batch.set(ref, encodeDocument(record));
      }
      return batch.commit();
    },
  };
}
