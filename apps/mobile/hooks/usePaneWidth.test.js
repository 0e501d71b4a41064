import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { usePaneWidth } from './usePaneWidth';

const LANDSCAPE_INSETS = { top: 0, right: 59, bottom: 21, left: 59 };

function LandscapeInsets({ children }) {
  return <SafeAreaInsetsContext value={LANDSCAPE_INSETS}>{children}</SafeAreaInsetsContext>;
}

test('the pane width excludes the side insets', () => {
  const { result } = renderHook(usePaneWidth, { wrapper: LandscapeInsets });

  expect(result.current).toBe(Dimensions.get('window').width - 118);
});
