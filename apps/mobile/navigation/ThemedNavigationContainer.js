import { ConfirmProvider, OverlayHost, SnackbarProvider, useAppTheme } from '@callboard/ui';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useMemo } from 'react';

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Callboard` : 'Callboard'),
};

/** Without a `linkingConfig`, the navigator neither reads nor changes the address. */
export function ThemedNavigationContainer({ linkingConfig, onReady, children }) {
  const { dark, colors } = useAppTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, ...colors, card: colors.surface, border: colors.line },
    }),
    [dark, colors],
  );
  const linking = useMemo(
    () => linkingConfig && { prefixes: [Linking.createURL('/')], ...linkingConfig },
    [linkingConfig],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={onReady}
    >
      {/* A message or question must not outlive the navigator that its action belongs to. */}
      <SnackbarProvider>
        <ConfirmProvider>
          {/* Dialogs render here, so that they can read the providers above the navigator. */}
          <OverlayHost>{children}</OverlayHost>
        </ConfirmProvider>
      </SnackbarProvider>
    </NavigationContainer>
  );
}
