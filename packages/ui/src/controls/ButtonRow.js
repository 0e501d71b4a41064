import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/scales';

/** Buttons side by side. One whose label does not fit moves to a line of its own. */
export function ButtonRow({ style, children }) {
  const buttons = Children.toArray(
    children?.type === Fragment ? children.props.children : children,
  );
  const minWidth = `${Math.floor(92 / buttons.length)}%`;
  return (
    <View style={[styles.row, style]}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.cell, { minWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
