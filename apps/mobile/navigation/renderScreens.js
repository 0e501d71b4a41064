import { CrashBoundary } from '../components/CrashBoundary';

/** `getComponent` defers a screen's modules until it opens, because Metro inlines the imports. */
export function renderScreens({ Screen }, routes) {
  return routes.map(({ name, getComponent, title }) => (
    <Screen key={name} name={name} getComponent={getComponent} options={{ title }} />
  ));
}

/** A stack's `screenLayout`: a crash stays inside its screen. */
export function renderScreenLayout({ navigation, route, children }) {
  const isFirstRoute = navigation.getState().routes[0].key === route.key;
  return (
    <CrashBoundary onLeave={isFirstRoute ? undefined : () => navigation.goBack()}>
      {children}
    </CrashBoundary>
  );
}
