import { spacing } from '@callboard/ui';
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_FIELD_WIDTH = 130;

/** Places fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
