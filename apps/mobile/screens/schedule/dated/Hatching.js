import { radii } from '@callboard/ui';
import { Image, StyleSheet } from 'react-native';
import hatchingTile from './hatching.png';

/** The diagonal stripes that mark a book-out. `style` gives their absolute frame. */
export function Hatching({ style }) {
  return (
    <Image aria-hidden source={hatchingTile} resizeMode="repeat" style={[styles.pattern, style]} />
  );
}

const styles = StyleSheet.create({
  // An Image otherwise takes the size of its source.
  pattern: { position: 'absolute', width: 'auto', height: 'auto', borderRadius: radii.sm },
});
