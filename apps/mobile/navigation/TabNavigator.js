import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../components/CrashBoundary';
import { usePane } from './paneContext';
import { renderScreens } from './renderScreens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function TabScene({ routeKey, children }) {
  const isSelected = useNavigationState((state) => state.routes[state.index].key === routeKey);
  return (
    <View style={[styles.scene, !isSelected && styles.hiddenScene]}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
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

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser would keep a covered tab's controls in the keyboard order.
  hiddenScene: { visibility: 'hidden' },
});
