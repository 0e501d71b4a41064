import { getOrInsert } from '@callboard/core/collections';
import { radii } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useEventType } from '../../../hooks/useEventType';

const MARK_SIZE = 7;
const DOT = { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radii.full };

const stylesByColor = new Map();

/** A month has well over a hundred marks, and a registered style renders faster than an inline one. */
function createMarkStyles(color) {
  return StyleSheet.create({
    confirmed: { ...DOT, backgroundColor: color },
    draft: { ...DOT, borderWidth: 1.5, borderColor: color },
    done: { width: MARK_SIZE - 1, height: MARK_SIZE - 1, backgroundColor: color },
    cancelled: { width: MARK_SIZE, height: 2, backgroundColor: color },
  });
}

/** The colour gives the event type, and the shape gives the status. */
export function TypeMark({ typeId, status }) {
  const { solid } = useEventType(typeId).tint;
  const styles = getOrInsert(stylesByColor, solid, () => createMarkStyles(solid));
  return <View style={styles[status]} />;
}
