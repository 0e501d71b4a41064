import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightTheme } from './themes';

export const ThemeContext = createContext(lightTheme);

export function useAppTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles of the current theme. `buildStyles` runs once per theme. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useAppTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
