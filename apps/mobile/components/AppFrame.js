import { createThemedStyles, fontAssets, ThemeProvider } from '@callboard/ui';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { loadPreferences } from '../context/preferences';

function Canvas({ children }) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" edges={['left', 'right']} style={styles.canvas}>
      <StatusBar style="auto" />
      {children}
    </SafeAreaView>
  );
}

/** Provides the theme and safe areas, and holds the splash screen until fonts and preferences are loaded. */
export function AppFrame({ children }) {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    Promise.allSettled([loadFonts(fontAssets), loadPreferences()]).then(() => setIsLoaded(true));
  }, []);

  if (!isLoaded) return null;
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <Canvas>{children}</Canvas>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: { flex: 1, backgroundColor: colors.background },
}));
