import { radii } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useEventType } from '../../../lib/useEventType';

const MARK_SIZE = 7;

/** The colour gives the event type, and the shape gives the status. */
export function TypeMark({ typeId, status }) {
  const { solid } = useEventType(typeId).tint;
  const colorStyle = status === 'draft' ? { borderColor: solid } : { backgroundColor: solid };
  return <View style={[styles[status], colorStyle]} />;
}

const dot = { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radii.full };

const styles = StyleSheet.create({
  confirmed: dot,
  draft: { ...dot, borderWidth: 1.5 },
  done: { width: MARK_SIZE - 1, height: MARK_SIZE - 1 },
  cancelled: { width: MARK_SIZE, height: 2 },
});
