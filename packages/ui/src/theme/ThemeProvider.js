import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider } from 'react-native-paper';
import { Icon } from '../display/Icon';
import { OverlayHost } from '../overlays/OverlayHost';
import { fonts, typography } from './scales';
import { getTheme, ThemeContext } from './themeContext';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it would bundle every component.
function buildPaperTheme({ dark, colors }) {
  const baseFonts = configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  });
  return {
    ...DefaultTheme,
    dark,
    fonts: { ...baseFonts, labelLarge: { ...baseFonts.labelLarge, ...typography.bodyStrong } },
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      inverseOnSurface: colors.onInverseSurface,
      outlineVariant: colors.line,
    },
  };
}

export function ThemeProvider({ children }) {
  const theme = getTheme(useColorScheme());
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <OverlayHost>{children}</OverlayHost>
      </PaperProvider>
    </ThemeContext>
  );
}
