import { radii } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';

// The colour and stripe width of hatching.png.
const STRIPES = 'repeating-linear-gradient(135deg, #868f9e34 0 4px, transparent 4px 10px)';

/** An Image would load asynchronously in a browser, and so miss the block's first frame. */
export function Hatching({ style }) {
  return <View style={[styles.pattern, style]} />;
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', borderRadius: radii.sm, backgroundImage: STRIPES },
});
