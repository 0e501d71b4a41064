import { addDays } from '@callboard/core/time';
import { createThemedStyles } from '@callboard/ui';
import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

/** One target for all of a row's days. Without a touch position, it starts on the first day. */
export function FreeCells({ personId, personName, firstDay, metrics, actions }) {
  const styles = useStyles();
  const { dayWidth, dayCount } = metrics;
  // onPress can follow onPressIn before a render, and carries no position in a browser.
  const columnRef = useRef(0);
  const [pressedColumn, setPressedColumn] = useState(null);

  function selectColumn({ nativeEvent }) {
    columnRef.current = Math.min(
      Math.floor((nativeEvent?.locationX ?? 0) / dayWidth),
      dayCount - 1,
    );
    setPressedColumn(columnRef.current);
  }

  return (
    <Pressable
      role="button"
      aria-label={`Start an event for ${personName}`}
      onPressIn={selectColumn}
      onPressOut={() => setPressedColumn(null)}
      onPress={() => actions.createEvent({ day: addDays(firstDay, columnRef.current), personId })}
      style={styles.cells}
    >
      {pressedColumn !== null && (
        <View style={[styles.pressedCell, { left: pressedColumn * dayWidth, width: dayWidth }]} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flex: 1 },
  pressedCell: { flex: 1, pointerEvents: 'none', backgroundColor: colors.pressed },
}));
