import { ConfirmProvider, SnackbarProvider, ThemeProvider } from '@callboard/ui';
import { render } from '@testing-library/react-native';

function KitProviders({ children }) {
  return (
    <ThemeProvider>
      <SnackbarProvider>
        <ConfirmProvider>{children}</ConfirmProvider>
      </SnackbarProvider>
    </ThemeProvider>
  );
}

/** Renders `element` with only the providers that @callboard/ui needs. */
export function renderWithKit(element) {
  return render(element, { wrapper: KitProviders });
}
