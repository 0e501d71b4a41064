import { createThemedStyles } from '@callboard/ui';
import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

/**
 * One touch target for `slotCount` adjacent slots, which renders much faster than a target for each.
 * A keyboard or screen reader gives no position, and selects `defaultSlot`.
 */
export function SlotSurface({
  label,
  isVertical,
  slotSize,
  slotCount,
  defaultSlot = 0,
  onSelect,
  style,
}) {
  const styles = useStyles();
  // onPress can follow onPressIn before a render, and carries no position in a browser.
  const slotRef = useRef(defaultSlot);
  const [pressedSlot, setPressedSlot] = useState(null);

  function highlightSlot({ nativeEvent }) {
    const position = isVertical ? nativeEvent?.locationY : nativeEvent?.locationX;
    const slot = position === undefined ? defaultSlot : Math.floor(position / slotSize);
    slotRef.current = Math.min(Math.max(slot, 0), slotCount - 1);
    setPressedSlot(slotRef.current);
  }

  const offset = pressedSlot * slotSize;
  const frame = isVertical
    ? { top: offset, height: slotSize }
    : { flex: 1, left: offset, width: slotSize };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={highlightSlot}
      onPressOut={() => setPressedSlot(null)}
      onPress={() => onSelect(slotRef.current)}
      style={[styles.surface, style]}
    >
      {pressedSlot !== null && <View style={[styles.highlight, frame]} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  highlight: { pointerEvents: 'none', backgroundColor: colors.pressed },
}));
