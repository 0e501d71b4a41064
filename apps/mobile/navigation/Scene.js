import { StyleSheet, View } from 'react-native';

/**
 * One of several screens drawn on top of each other. In a browser, a covered one leaves the keyboard
 * order but keeps its layout: under `display: none`, a virtualised list measures every row as 0 high
 * and mounts them all.
 */
export function Scene({ isCovered, children }) {
  return <View style={[StyleSheet.absoluteFill, isCovered && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  covered: { visibility: 'hidden' },
});
