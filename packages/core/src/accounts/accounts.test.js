import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  ACTIONS,
  AREAS,
  canGrant,
  getDefaultGrants,
  getGrantedScope,
  normalizeGrants,
  SCOPES,
} from '../permissions/index.js';
import {
  getGrantableDefaults,
  hidesParticipants,
  isLastAdmin,
  isSameAccess,
  setGrantScope,
  signInSchema,
  signUpSchema,
} from './index.js';

const areaArbitrary = fc.constantFrom(...AREAS);
const grantsArbitrary = fc
  .array(
    fc.record({
      area: areaArbitrary,
      actions: fc.subarray(ACTIONS),
      scope: fc.constantFrom(...SCOPES),
    }),
  )
  .map(normalizeGrants);
const changeArbitrary = fc.record({
  area: areaArbitrary,
  action: fc.constantFrom(...ACTIONS),
  scope: fc.constantFrom(null, ...SCOPES),
});
const checkProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: 1 });

test('setGrantScope gives the changed cell exactly the chosen scope', () => {
  checkProperty(grantsArbitrary, changeArbitrary, (grants, change) => {
    const access = { grants: setGrantScope(grants, change) };
    assert.equal(getGrantedScope(access, change.area, change.action), change.scope);
  });
});

test('setGrantScope leaves the other areas unchanged', () => {
  checkProperty(grantsArbitrary, changeArbitrary, (grants, change) => {
    const isOtherArea = ({ area }) => area !== change.area;
    assert.deepEqual(setGrantScope(grants, change).filter(isOtherArea), grants.filter(isOtherArea));
  });
});

test('granting delete on all records also grants view on all records', () => {
  assert.deepEqual(setGrantScope([], { area: 'events', action: 'delete', scope: 'all' }), [
    { area: 'events', actions: ['view', 'delete'], scope: 'all' },
  ]);
});

test('getGrantableDefaults never exceeds what the grantor holds', () => {
  checkProperty(grantsArbitrary, fc.constantFrom('staff', 'talent'), (grants, role) => {
    const grantor = { role: 'staff', state: 'active', grants };
    assert.ok(canGrant(grantor, { role, grants: getGrantableDefaults(grantor, role) }));
  });
});

test('an admin can grant the full defaults of a role', () => {
  const grants = getGrantableDefaults({ role: 'admin', state: 'active' }, 'staff');
  assert.deepEqual(grants, getDefaultGrants('staff'));
});

test('hidesParticipants is true only when events are viewed more widely than people', () => {
  const grants = getDefaultGrants('staff');
  const narrowedGrants = setGrantScope(grants, { area: 'people', action: 'view', scope: 'own' });
  assert.equal(hidesParticipants({ grants }), false);
  assert.equal(hidesParticipants({ grants: narrowedGrants }), true);
});

test('isSameAccess ignores the order of grants but not their content or the role', () => {
  const access = { role: 'staff', grants: getDefaultGrants('staff') };
  assert.equal(isSameAccess(access, { ...access, grants: [...access.grants].reverse() }), true);
  assert.equal(isSameAccess(access, { ...access, grants: access.grants.slice(1) }), false);
  assert.equal(isSameAccess(access, { ...access, role: 'talent' }), false);
});

for (const [state, expected] of [
  ['active', false],
  ['invited', true],
  ['disabled', true],
]) {
  test(`isLastAdmin is ${expected} when the other admin is ${state}`, () => {
    const admin = { id: 'first', role: 'admin', state: 'active' };
    assert.equal(isLastAdmin(admin, [admin, { id: 'second', role: 'admin', state }]), expected);
  });
}

test('sign-in normalizes the e-mail address and keeps the password as typed', () => {
  assert.deepEqual(signInSchema.parse({ email: ' Zoe@Example.com ', password: ' a b ' }), {
    email: 'zoe@example.com',
    password: ' a b ',
  });
});

test('a new password needs 8 characters', () => {
  const isAccepted = (password) =>
    signUpSchema.safeParse({ email: 'zoe@example.com', password }).success;
  assert.deepEqual(['1234567', '12345678'].map(isAccepted), [false, true]);
});
