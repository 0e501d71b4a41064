import { useEffect } from 'react';

const PRELOAD_DELAY_MS = 1000;

/** Metro evaluates a module at its first use. The swipe gesture needs Reanimated. */
function preloadLibraries() {
  require('react-native-reanimated');
  require('react-native-calendars');
}

/** Evaluates the dated views' libraries after the start, instead of during the first view switch. */
export function useLibraryPreload() {
  useEffect(() => {
    const timer = setTimeout(preloadLibraries, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
