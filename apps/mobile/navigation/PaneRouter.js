import { StackActions, StackRouter } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import { TABS, TABS_ROUTE } from '../lib/tabs';

/** A stack whose first route holds the tabs, which stay usable beside the other routes on a wide screen. */
export function PaneRouter(options) {
  const stackRouter = StackRouter(options);

  function getStateForAction(state, action, config) {
    const applyAction = (baseState, stackAction) =>
      stackRouter.getStateForAction(baseState, stackAction, config);
    if (action.type !== 'NAVIGATE' && action.type !== 'PUSH') return applyAction(state, action);

    const { name, params, pop, merge } = action.payload;
    if (name in TABS && !state.routeNames.includes(name)) {
      return applyAction(state, StackActions.popTo(TABS_ROUTE, { screen: name, params }));
    }
    if (pop || merge) return applyAction(state, action);

    // A double tap opens one screen.
    const topRoute = state.routes[state.index];
    if (topRoute.name === name && shallow(topRoute.params, params)) return state;

    // What a tab opens replaces the open details. Anything else stacks, so that Back retraces links.
    const [tabsRoute, ...detailRoutes] = state.routes;
    const isFromTab = action.source && !detailRoutes.some((route) => route.key === action.source);
    const baseState = isFromTab ? { ...state, index: 0, routes: [tabsRoute] } : state;
    return applyAction(baseState, StackActions.push(name, params));
  }

  return { ...stackRouter, getStateForAction };
}
