import { AppFrame } from './components/AppFrame';
import { AuthProvider } from './context/auth';
import { ServicesContext } from './context/services';
import { RootNavigation } from './navigation/RootNavigation';

export function AppRoot({ services }) {
  return (
    <ServicesContext value={services}>
      <AuthProvider>
        <AppFrame>
          <RootNavigation />
        </AppFrame>
      </AuthProvider>
    </ServicesContext>
  );
}
