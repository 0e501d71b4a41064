import isEqual from 'fast-deep-equal';
import {
  ACTIONS,
  AREAS,
  compareScopes,
  getDefaultGrants,
  getGrantedScope,
  getScope,
  normalizeGrants,
} from '../permissions/index.js';

function getNarrowerScope(firstScope, secondScope) {
  return compareScopes(firstScope, secondScope) <= 0 ? firstScope : secondScope;
}

/** Rebuilds `grants` with the scope that `mapScope({ area, action, scope })` returns for each cell. */
function mapGrants(grants, mapScope) {
  const cells = AREAS.flatMap((area) =>
    ACTIONS.map((action) => ({
      area,
      actions: [action],
      scope: mapScope({ area, action, scope: getGrantedScope({ grants }, area, action) }),
    })),
  );
  return normalizeGrants(cells.filter((cell) => cell.scope));
}

/**
 * Applies `change`, which is `{ area, action, scope }` with a null scope to revoke. Narrowing `view`
 * narrows the area's other actions; widening another action widens `view`.
 */
export function setGrantScope(grants, change) {
  return mapGrants(grants, ({ area, action, scope }) => {
    if (area !== change.area) return scope;
    if (action === change.action) return change.scope;
    return change.action === 'view' ? getNarrowerScope(scope, change.scope) : scope;
  });
}

/** The default grants of `role`, without whatever `grantor` does not hold. */
export function getGrantableDefaults(grantor, role) {
  return mapGrants(getDefaultGrants(role), ({ area, action, scope }) =>
    getNarrowerScope(scope, getScope(grantor, area, action)),
  );
}

/** Whether `access` shows events whose participants it may not view. */
export function hidesParticipants(access) {
  return (
    compareScopes(
      getGrantedScope(access, 'events', 'view'),
      getGrantedScope(access, 'people', 'view'),
    ) > 0
  );
}

/** Whether two `{ role, grants }` allow the same, however their grants are listed. */
export function isSameAccess(firstAccess, secondAccess) {
  return (
    firstAccess.role === secondAccess.role &&
    isEqual(normalizeGrants(firstAccess.grants), normalizeGrants(secondAccess.grants))
  );
}
