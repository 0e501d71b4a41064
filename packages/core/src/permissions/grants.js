export const ROLES = ['admin', 'staff', 'talent'];
export const ROLE_LABELS = { admin: 'Admin', staff: 'Staff', talent: 'Talent' };
export const AREAS = ['events', 'people', 'templates', 'fields', 'users'];
export const ACTIONS = ['view', 'create', 'edit', 'delete'];
export const SCOPES = ['own', 'all'];

const DEFAULT_GRANTS = {
  admin: AREAS.map((area) => ({ area, actions: ACTIONS, scope: 'all' })),
  staff: ['events', 'people', 'templates'].map((area) => ({
    area,
    actions: ['view', 'create', 'edit'],
    scope: 'all',
  })),
  talent: [
    { area: 'events', actions: ['view'], scope: 'own' },
    { area: 'people', actions: ['view', 'edit'], scope: 'own' },
  ],
};

export function getDefaultGrants(role) {
  return DEFAULT_GRANTS[role];
}

/** Orders scopes as null < 'own' < 'all'. */
export function compareScopes(firstScope, secondScope) {
  return SCOPES.indexOf(firstScope) - SCOPES.indexOf(secondScope);
}

/** Returns 'all', 'own' or null from the role and grants alone; the account's state is ignored. */
export function getGrantedScope({ role, grants }, area, action) {
  if (role === 'admin') return 'all';
  let scope = null;
  for (const grant of grants) {
    if (grant.area !== area || !grant.actions.includes(action)) continue;
    if (compareScopes(grant.scope, scope) > 0) scope = grant.scope;
  }
  return scope;
}

/** Returns 'all', 'own' or null. An account that is not active has no scope. */
export function getScope(account, area, action) {
  return account?.state === 'active' ? getGrantedScope(account, area, action) : null;
}

/**
 * Returns the canonical form that accounts store: at most one grant per area and scope, each action
 * listed once in ACTIONS order, and `view` widened to cover whatever may be changed.
 */
export function normalizeGrants(grants) {
  return AREAS.flatMap((area) => {
    const scopes = Object.fromEntries(
      ACTIONS.map((action) => [action, getGrantedScope({ grants }, area, action)]),
    );
    const requiredViewScopes = [scopes.view, scopes.create && 'own', scopes.edit, scopes.delete];
    scopes.view = requiredViewScopes.sort(compareScopes).at(-1);
    return SCOPES.map((scope) => ({
      area,
      actions: ACTIONS.filter((action) => scopes[action] === scope),
      scope,
    })).filter((grant) => grant.actions.length > 0);
  });
}
