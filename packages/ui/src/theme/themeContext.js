import { createContext, useContext } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { darkTheme, lightTheme } from './themes';

export const ThemeContext = createContext(lightTheme);

export function getTheme(colorScheme) {
  return colorScheme === 'dark' ? darkTheme : lightTheme;
}

export function useAppTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles of the current theme. `buildStyles` runs once per theme. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new Map();
  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  }
  // Like a static style sheet, the current theme's is compiled with its module, not during a render.
  getStyles(getTheme(Appearance.getColorScheme()));
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
