import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { Icon } from '../display/Icon';
import { OverlayHost } from '../overlays/OverlayHost';
import { fonts, typography } from './scales';
import { ThemeContext } from './themeContext';
import { darkTheme, lightTheme } from './themes';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

function buildPaperTheme({ dark, colors }) {
  const baseTheme = dark ? MD3DarkTheme : MD3LightTheme;
  const baseFonts = configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  });
  return {
    ...baseTheme,
    fonts: { ...baseFonts, labelLarge: { ...baseFonts.labelLarge, ...typography.bodyStrong } },
    colors: {
      ...baseTheme.colors,
      ...colors,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.line,
    },
  };
}

export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <OverlayHost>{children}</OverlayHost>
      </PaperProvider>
    </ThemeContext>
  );
}
