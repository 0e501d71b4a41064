import { CrashBoundary } from '../components/CrashBoundary';

export function renderScreens({ Screen }, routes) {
  return routes.map(({ name, component, title }) => (
    <Screen key={name} name={name} component={component} options={{ title }} />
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
