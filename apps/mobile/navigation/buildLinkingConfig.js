import { getStateFromPath } from '@react-navigation/native';
import { Dimensions } from 'react-native';
import { TABS_ROUTE } from '../lib/tabs';
import { getPaneLayout } from './paneLayout';
import { isDetailOfTab } from './routes';

export function mapPaths(routes) {
  return Object.fromEntries(
    routes.map(({ name, path, parse, stringify }) => [name, { path, parse, stringify }]),
  );
}

/** Selects the tab whose list belongs beside the screen that `state` opens. */
function selectOwningTab(state, tabRoutes) {
  const detailRoute = state?.routes[1];
  const tab = tabRoutes.find(({ name }) => isDetailOfTab(detailRoute?.name, name));
  if (!tab) return state;
  return {
    ...state,
    routes: [{ name: TABS_ROUTE, state: { routes: [{ name: tab.name }] } }, detailRoute],
  };
}

/** An address opens its screen above the tabs, so Back works after a reload. An unknown one opens the first tab. */
export function buildLinkingConfig({ tabRoutes, stackRoutes }) {
  return {
    config: {
      initialRouteName: TABS_ROUTE,
      screens: { [TABS_ROUTE]: { screens: mapPaths(tabRoutes) }, ...mapPaths(stackRoutes) },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      return getPaneLayout(Dimensions.get('window')).isSplit
        ? selectOwningTab(state, tabRoutes)
        : state;
    },
  };
}
