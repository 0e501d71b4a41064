import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  ACTIONS,
  AREAS,
  can,
  canGrant,
  canManageAccount,
  getDefaultGrants,
  getGrantedScope,
  getSyncSources,
  normalizeGrants,
  ROLES,
  SCOPES,
} from './index.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };
const grantsArbitrary = fc.array(
  fc.record({
    area: fc.constantFrom(...AREAS),
    actions: fc.subarray(ACTIONS),
    scope: fc.constantFrom(...SCOPES),
  }),
  { maxLength: 8 },
);
const createAccount = (role, grants, id = 'me') => ({
  id,
  personId: `${id}-person`,
  role,
  state: 'active',
  grants,
});
const manager = createAccount('staff', [
  ...getDefaultGrants('staff'),
  { area: 'users', actions: ACTIONS, scope: 'all' },
]);

test('normalizeGrants is idempotent', () => {
  fc.assert(
    fc.property(grantsArbitrary.map(normalizeGrants), (grants) =>
      assert.deepEqual(normalizeGrants(grants), grants),
    ),
    PROPERTY_OPTIONS,
  );
});

test('normalizeGrants keeps the scope of every action but view', () => {
  fc.assert(
    fc.property(
      grantsArbitrary,
      fc.constantFrom(...AREAS),
      fc.constantFrom('create', 'edit', 'delete'),
      (grants, area, action) => {
        assert.equal(
          getGrantedScope({ grants: normalizeGrants(grants) }, area, action),
          getGrantedScope({ grants }, area, action),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('normalizeGrants widens view to the scope of edit', () => {
  assert.deepEqual(normalizeGrants([{ area: 'events', actions: ['edit'], scope: 'all' }]), [
    { area: 'events', actions: ['view', 'edit'], scope: 'all' },
  ]);
});

test('getSyncSources returns a full record exactly when can() allows viewing it', () => {
  const userIdArbitrary = fc.constantFrom('me', 'other');
  const recordArbitrary = fc.record({
    id: fc.constant('record'),
    createdBy: userIdArbitrary,
    parentOwnerId: userIdArbitrary,
    invitedBy: userIdArbitrary,
    personId: fc.constantFrom('me-person', 'other-person'),
    target: fc.constantFrom('event', 'person'),
    visibleToTalent: fc.boolean(),
  });
  const collections = getSyncSources(createAccount('admin', [])).map(
    ({ collection }) => collection,
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...ROLES),
      grantsArbitrary,
      recordArbitrary,
      (role, grants, record) => {
        const account = createAccount(role, normalizeGrants(grants));
        const matchingSources = getSyncSources(account).filter(
          ({ filter }) => !filter || record[filter.field] === filter.value,
        );
        for (const collection of collections) {
          const isSynced = matchingSources.some(
            ({ remoteCollection }) => remoteCollection === collection,
          );
          assert.equal(isSynced, can(account, 'view', collection, record), collection);
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a non-admin grants only what it holds', () => {
  assert.equal(canGrant(manager, { role: 'staff', grants: getDefaultGrants('staff') }), true);
  assert.equal(
    canGrant(manager, {
      role: 'staff',
      grants: [{ area: 'events', actions: ['delete'], scope: 'own' }],
    }),
    false,
  );
});

test('staff with every grant cannot grant the admin role', () => {
  assert.equal(
    canGrant(createAccount('staff', getDefaultGrants('admin')), { role: 'admin', grants: [] }),
    false,
  );
});

test('a non-admin cannot manage its own account', () => {
  assert.equal(canManageAccount(manager, { ...manager, id: 'other' }), true);
  assert.equal(canManageAccount(manager, manager), false);
});
