import { FlashList } from '@shopify/flash-list';

// FlashList anchors its first visible row by default, which would hide a new row or a better match above it.
const NO_SCROLL_ANCHOR = { disabled: true };
// FlashList's default on phones. Its default in a browser is twice this, which slows every search.
const DRAW_DISTANCE = 250;
// FlashList fills its first screen two rows at a time by default, with a layout pass for each pair.
const INITIAL_BATCH_PROPS = { initialDrawBatchSize: 8 };

/** A FlashList for data that changes on screen. Its rows take a tap while the keyboard is open. */
export function ItemList(listProps) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      overrideProps={INITIAL_BATCH_PROPS}
      {...listProps}
    />
  );
}
