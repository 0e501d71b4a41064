import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderScreenLayout, renderScreens } from './renderScreens';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

/** A stack without tabs, for someone who is not an active member. */
export function PlainStack({ routes, linkingConfig }) {
  return (
    <ThemedNavigationContainer linkingConfig={linkingConfig}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        {renderScreens(Stack, routes)}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
