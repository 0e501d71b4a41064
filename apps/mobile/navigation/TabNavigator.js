import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { CrashBoundary } from '../components/CrashBoundary';
import { usePane } from '../context/pane';
import { renderScreens } from './renderScreens';
import { Scene } from './Scene';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function TabScene({ routeKey, children }) {
  const isSelected = useNavigationState((state) => state.routes[state.index].key === routeKey);
  return (
    <Scene isCovered={!isSelected}>
      <CrashBoundary>{children}</CrashBoundary>
    </Scene>
  );
}

export function TabNavigator({ routes }) {
  const { isSplit } = usePane();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: isSplit ? 'left' : 'bottom' }}
    >
      {renderScreens(Tab, routes)}
    </Tab.Navigator>
  );
}
