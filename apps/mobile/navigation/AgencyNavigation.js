import { useCallback, useMemo, useState } from 'react';
import { useAccount } from '../context/agency';
import { getTabNames, TABS_ROUTE } from '../lib/tabs';
import { BackgroundListeners } from './BackgroundListeners';
import { buildLinkingConfig } from './buildLinkingConfig';
import { createPaneNavigator } from './PaneNavigator';
import { renderScreenLayout, renderScreens } from './renderScreens';
import { splitRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createPaneNavigator();

export function AgencyNavigation() {
  const account = useAccount();
  const [isReady, setIsReady] = useState(false);
  const routes = useMemo(() => splitRoutes(getTabNames(account)), [account]);
  const linkingConfig = useMemo(() => buildLinkingConfig(routes), [routes]);
  const renderTabs = useCallback(() => <TabNavigator routes={routes.tabRoutes} />, [routes]);

  return (
    <ThemedNavigationContainer linkingConfig={linkingConfig} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialTabName={routes.tabRoutes[0].name}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name={TABS_ROUTE}>{renderTabs}</Stack.Screen>
        {renderScreens(Stack, routes.stackRoutes)}
      </Stack.Navigator>
      {isReady && <BackgroundListeners />}
    </ThemedNavigationContainer>
  );
}
