import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePane } from '../context/pane';

/** The width that the calling screen has. From tablet width, it is less than the window's. */
export function usePaneWidth() {
  const windowWidth = useWindowDimensions().width;
  // AppFrame pads the sides, which have insets on a phone in landscape.
  const { left, right } = useSafeAreaInsets();
  return (usePane().width ?? windowWidth) - left - right;
}
