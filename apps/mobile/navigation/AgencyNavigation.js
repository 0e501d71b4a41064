import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useAccount } from '../context/agency';
import { RefusalAnnouncer } from '../screens/sync/RefusalAnnouncer';
import { buildLinkingConfig } from './buildLinkingConfig';
import { createPaneNavigator } from './PaneNavigator';
import { renderScreenLayout, renderScreens } from './renderScreens';
import { splitRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { getTabNames, TABS_ROUTE } from './tabs';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createPaneNavigator();

/** Reacts to what happens outside any one screen. */
function BackgroundListeners() {
  const navigation = useNavigation();
  const openSync = useCallback(() => navigation.navigate('Sync'), [navigation]);
  return <RefusalAnnouncer onReview={openSync} />;
}

export function AgencyNavigation() {
  const account = useAccount();
  const routes = useMemo(() => splitRoutes(getTabNames(account)), [account]);
  const linkingConfig = useMemo(() => buildLinkingConfig(routes), [routes]);
  const renderTabs = useCallback(() => <TabNavigator routes={routes.tabRoutes} />, [routes]);

  return (
    <ThemedNavigationContainer linkingConfig={linkingConfig}>
      <Stack.Navigator
        initialTabName={routes.tabRoutes[0].name}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name={TABS_ROUTE}>{renderTabs}</Stack.Screen>
        {renderScreens(Stack, routes.stackRoutes)}
      </Stack.Navigator>
      <BackgroundListeners />
    </ThemedNavigationContainer>
  );
}
