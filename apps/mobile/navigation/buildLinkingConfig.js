import { TABS_ROUTE } from './tabs';

export function mapPaths(routes) {
  return Object.fromEntries(
    routes.map(({ name, path, parse, stringify }) => [name, { path, parse, stringify }]),
  );
}

/** An address opens its screen above the tabs, so Back works after a reload. An unknown one opens the first tab. */
export function buildLinkingConfig({ tabRoutes, stackRoutes }) {
  return {
    initialRouteName: TABS_ROUTE,
    screens: { [TABS_ROUTE]: { screens: mapPaths(tabRoutes) }, ...mapPaths(stackRoutes) },
  };
}
