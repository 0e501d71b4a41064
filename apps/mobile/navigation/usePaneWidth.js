import { useWindowDimensions } from 'react-native';
import { usePane } from './paneContext';

/** The width that the calling screen has. From tablet width, it is less than the window's. */
export function usePaneWidth() {
  const windowWidth = useWindowDimensions().width;
  return usePane().width ?? windowWidth;
}
