import { can } from '@callboard/core/permissions';
import { getTabNames } from '../../lib/tabs';

const canAny = (actions, collections) => (account) =>
  actions.some((action) => collections.some((collection) => can(account, action, collection)));
const isAnyone = () => true;

const LINKS = [
  {
    section: 'agency',
    route: 'Users',
    title: 'Users',
    subtitle: 'Invites, roles and permissions',
    icon: 'account-key-outline',
    isAllowed: canAny(['view'], ['accounts']),
  },
  {
    section: 'agency',
    route: 'Templates',
    title: 'Templates',
    icon: 'content-copy',
    isAllowed: canAny(['view'], ['templates']),
  },
  {
    section: 'agency',
    route: 'CustomFields',
    title: 'Custom fields',
    icon: 'form-textbox',
    isAllowed: canAny(['view'], ['fieldDefs']),
  },
  {
    section: 'agency',
    route: 'EventTypes',
    title: 'Event types',
    icon: 'palette-outline',
    isAllowed: canAny(['create', 'edit'], ['eventTypes']),
  },
  {
    section: 'data',
    route: 'Import',
    title: 'Import',
    icon: 'tray-arrow-down',
    isAllowed: canAny(['create'], ['people', 'events']),
  },
  {
    section: 'data',
    route: 'Export',
    title: 'Export',
    icon: 'tray-arrow-up',
    isAllowed: canAny(['view'], ['people', 'events']),
  },
  {
    section: 'data',
    route: 'Sync',
    title: 'Sync',
    icon: 'cloud-sync-outline',
    isAllowed: isAnyone,
  },
  {
    section: 'data',
    route: 'RecentlyDeleted',
    title: 'Recently deleted',
    icon: 'delete-restore',
    isAllowed: canAny(['delete'], ['events', 'people', 'templates']),
  },
  {
    section: 'personal',
    route: 'Updates',
    title: 'Updates',
    subtitle: 'Messages sent to you',
    icon: 'bell-outline',
    isAllowed: isAnyone,
  },
];

/** The links of `section` that `account` may use and that are not already among its tabs. */
export function getSettingsLinks(account, section) {
  const tabNames = getTabNames(account);
  return LINKS.filter(
    (link) => link.section === section && link.isAllowed(account) && !tabNames.includes(link.route),
  );
}
