import { deskRoutes } from '../screens/desk/routes';
import { eventRoutes } from '../screens/events/routes';
import { fieldRoutes } from '../screens/fields/routes';
import { peopleRoutes } from '../screens/people/routes';
import { scheduleRoutes } from '../screens/schedule/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { syncRoutes } from '../screens/sync/routes';
import { talentRoutes } from '../screens/talent/routes';
import { teamRoutes } from '../screens/team/routes';
import { templateRoutes } from '../screens/templates/routes';
import { transferRoutes } from '../screens/transfer/routes';
import { trashRoutes } from '../screens/trash/routes';

export const routes = [
  ...deskRoutes,
  ...eventRoutes,
  ...fieldRoutes,
  ...peopleRoutes,
  ...scheduleRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...talentRoutes,
  ...teamRoutes,
  ...templateRoutes,
  ...transferRoutes,
  ...trashRoutes,
];

const DETAIL_ROUTES_BY_TAB = {
  People: [...peopleRoutes, ...deskRoutes],
  Templates: templateRoutes,
  Settings: [
    settingsRoutes,
    teamRoutes,
    fieldRoutes,
    syncRoutes,
    transferRoutes,
    trashRoutes,
  ].flat(),
};

/** Whether the screen `routeName` is normally opened from the list of `tabName`. */
export function isDetailOfTab(routeName, tabName) {
  return DETAIL_ROUTES_BY_TAB[tabName]?.some(({ name }) => name === routeName) ?? false;
}

/** Separates the routes named in `tabNames`, in that order, from those that open on the stack. */
export function splitRoutes(tabNames) {
  return {
    tabRoutes: tabNames.map((name) => routes.find((route) => route.name === name)),
    // The empty path is left to the first tab, which is not Home for a talent.
    stackRoutes: routes.filter((route) => !tabNames.includes(route.name) && route.path !== ''),
  };
}
