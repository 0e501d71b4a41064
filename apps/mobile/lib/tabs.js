import { can, getScope } from '@callboard/core/permissions';

export const TABS_ROUTE = 'Tabs';

/** A tab with an `emptyDetail` is a list that keeps a detail pane beside it; the others fill the width. */
export const TABS = {
  Home: { label: 'Home', icon: 'calendar-month' },
  People: { label: 'People', icon: 'account-multiple', emptyDetail: 'Choose a person' },
  Templates: { label: 'Templates', icon: 'content-copy', emptyDetail: 'Choose a template' },
  Settings: { label: 'Settings', icon: 'cog', emptyDetail: 'Choose a setting' },
  MySchedule: { label: 'My Schedule', icon: 'calendar-account' },
  Updates: { label: 'Updates', icon: 'bell', emptyDetail: 'Choose an update' },
  MyProfile: { label: 'My Profile', icon: 'account' },
};

export function getTabNames(account) {
  if (account.role !== 'talent') {
    return [
      'Home',
      can(account, 'view', 'people') && 'People',
      can(account, 'view', 'templates') && 'Templates',
      'Settings',
    ].filter(Boolean);
  }
  const hasStaffAccess = (area) =>
    getScope(account, area, 'view') === 'all' || can(account, 'create', area);
  return [
    'MySchedule',
    hasStaffAccess('events') && 'Home',
    hasStaffAccess('people') && 'People',
    'Updates',
    'MyProfile',
  ].filter(Boolean);
}
