import { Image, StyleSheet } from 'react-native';
import hatchingTile from './hatching.png';

/** Fills its parent with the diagonal stripes that mark a book-out. */
export function Hatching() {
  return <Image aria-hidden source={hatchingTile} resizeMode="repeat" style={styles.pattern} />;
}

const styles = StyleSheet.create({
  // An Image otherwise takes the size of its source.
  pattern: { position: 'absolute', inset: 0, width: 'auto', height: 'auto' },
});
