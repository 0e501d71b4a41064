import { getScope } from './grants.js';

/** The fields that people may change on their own record with scope `own`. */
export const OWN_PROFILE_FIELDS = [
  'fullName',
  'phone',
  'email',
  'sizes',
  'photoKeys',
  'coverPhotoKey',
];

function isInScope(account, area, action, record, ownerField = 'createdBy') {
  const scope = getScope(account, area, action);
  if (scope === 'own' && record) return record[ownerField] === account.id;
  return scope !== null;
}

/** Whether the account can hold full records of `target`, and so needs all its field definitions. */
export function needsFieldDefs(account, target) {
  const areas = target === 'event' ? ['events', 'templates'] : ['people'];
  return areas.some((area) => {
    const viewScope = getScope(account, area, 'view');
    if (viewScope !== 'own') return viewScope === 'all';
    return account.role === 'staff' || getScope(account, area, 'create') !== null;
  });
}

const POLICIES = {
  events(account, action, event) {
    if (event?.shared) {
      return (
        action === 'view' &&
        event.personId === account.personId &&
        isInScope(account, 'events', 'view')
      );
    }
    return isInScope(account, 'events', action, event);
  },

  people(account, action, person) {
    const isOwnProfile = person?.id === account.personId;
    if (isOwnProfile && (action === 'edit' || (action === 'view' && person.shared))) {
      return isInScope(account, 'people', action);
    }
    return isInScope(account, 'people', action, person);
  },

  eventTypes: (account, action, eventType) =>
    action === 'view' || isInScope(account, 'events', action, eventType),

  templates: (account, action, template) => isInScope(account, 'templates', action, template),

  fieldDefs(account, action, fieldDef) {
    const isNeeded =
      action === 'view' &&
      fieldDef &&
      (fieldDef.visibleToTalent || needsFieldDefs(account, fieldDef.target));
    return isNeeded || isInScope(account, 'fields', action, fieldDef);
  },

  bookOuts(account, action, bookOut) {
    if (!bookOut) return true;
    const isAboutAccount = bookOut.personId === account.personId;
    if (action === 'view')
      return isAboutAccount || isInScope(account, 'people', 'view', bookOut, 'parentOwnerId');
    if (isAboutAccount && bookOut.createdBy === account.id) return true;
    return isInScope(account, 'people', 'edit', bookOut, 'parentOwnerId');
  },

  replies(account, action, reply) {
    const isOwnReply = !reply || reply.personId === account.personId;
    if (action === 'view')
      return isOwnReply || isInScope(account, 'events', 'view', reply, 'parentOwnerId');
    return isOwnReply && action !== 'delete';
  },

  accounts(account, action, otherAccount) {
    if (action === 'view' && otherAccount?.id === account.id) return true;
    return isInScope(account, 'users', action, otherAccount, 'invitedBy');
  },

  notificationLogs: (account, action, log) =>
    action === 'view' && isInScope(account, 'events', 'view', log, 'parentOwnerId'),

  updates: (account, action, update) =>
    action === 'view' && (!update || update.personId === account.personId),
};

/**
 * The one permission check for screens and Functions. Without `record`, it tells whether the action
 * is granted in any scope. For 'create', `record` is the record as it would be stored.
 */
export function can(account, action, collection, record) {
  return account?.state === 'active' && Boolean(POLICIES[collection](account, action, record));
}

/** False where `can(account, 'edit', 'people', person)` covers only OWN_PROFILE_FIELDS. */
export function canEditAllPersonFields(account, person) {
  return isInScope(account, 'people', 'edit', person);
}
