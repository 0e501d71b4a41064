import { act, screen } from '@testing-library/react-native';
import { renderWithKit } from '../../../../test/native/support/renderWithKit';
import { useSyncStatus } from '../../context/agency';
import { FirstSyncScreen } from './FirstSyncScreen';

jest.mock('../../components/OfflineBanner', () => ({ OfflineBanner: () => null }));
jest.mock('../../context/agency', () => ({ useSyncStatus: jest.fn() }));
jest.mock('../../hooks/useSignOut', () => ({ useSignOut: () => () => {} }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderScreen({ isOnline = true, progress = 0, elapsedMs = 0 }) {
  useSyncStatus.mockReturnValue({ isOnline, progress });
  renderWithKit(<FirstSyncScreen />);
  act(() => jest.advanceTimersByTime(elapsedMs));
}

test('the meter reports the progress', () => {
  renderScreen({ progress: 0.4 });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('an offline start does not ask for a connection while it reads the offline copy', () => {
  renderScreen({ isOnline: false, elapsedMs: 1000 });

  expect(screen.queryByText('Needs connection')).toBeNull();
});

test('a load that stays offline asks for a connection', () => {
  renderScreen({ isOnline: false, elapsedMs: 3000 });

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a slow load offers Sign out', () => {
  renderScreen({ elapsedMs: 3000 });

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
