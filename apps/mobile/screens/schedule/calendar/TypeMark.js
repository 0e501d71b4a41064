import { getOrInsert } from '@callboard/core/collections';
import { radii } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { NO_PAINT_LAYER } from '../dated/paintLayer';

const MARK_SIZE = 7;
const DOT = { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radii.full };

const stylesByColor = new Map();

/** A month has well over a hundred marks, and a registered style renders faster than an inline one. */
function getColorStyles(color) {
  return getOrInsert(stylesByColor, color, () =>
    StyleSheet.create({ filled: { backgroundColor: color }, outlined: { borderColor: color } }),
  );
}

/** The colour gives the event type, and the shape gives the status. */
export function TypeMark({ color, status }) {
  const { filled, outlined } = getColorStyles(color);
  return <View style={[styles[status], status === 'draft' ? outlined : filled]} />;
}

const styles = StyleSheet.create({
  confirmed: { ...NO_PAINT_LAYER, ...DOT },
  draft: { ...NO_PAINT_LAYER, ...DOT, borderWidth: 1.5 },
  done: { ...NO_PAINT_LAYER, width: MARK_SIZE - 1, height: MARK_SIZE - 1 },
  cancelled: { ...NO_PAINT_LAYER, width: MARK_SIZE, height: 2 },
});
